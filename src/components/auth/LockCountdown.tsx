import { LIMITS } from "@fournil/domain";
import dayjs from "dayjs";
import duration from "dayjs/plugin/duration";
import Lock from "lucide-react-native/icons/lock";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useServerNow } from "@/hooks/api";

dayjs.extend(duration);

const LOCK_DURATION_MS = LIMITS.lockMinutes * 60_000;

interface LockCountdownProps {
  /** On the server's clock. */
  lockedUntil: string;
  onExpire: () => void;
}

export function LockCountdown({ lockedUntil, onExpire }: LockCountdownProps): ReactElement | null {
  const { t } = useTranslation("auth");
  const remainingMs = Math.min(dayjs(lockedUntil).diff(useServerNow(1_000)), LOCK_DURATION_MS);
  const isExpired = remainingMs <= 0;

  useEffect(() => {
    if (isExpired) onExpire();
  }, [isExpired, onExpire]);

  if (isExpired) return null;
  return (
    <Notice tone="warning" icon={Lock} lead={t("signIn.locked")}>
      {t("signIn.lockCountdown", { countdown: dayjs.duration(remainingMs).format("m:ss") })}
    </Notice>
  );
}
