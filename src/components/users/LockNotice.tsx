import { getActiveLockEnd, type User } from "@fournil/domain";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, showToast } from "@/components/ui";
import { useAccount, useApiMutation, useServerNow } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";

export function LockNotice({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation("users");
  const { formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const unlockUser = useApiMutation("unlockUser");
  const isOwnAccount = useAccount().id === user.id;
  const lockEnd = getActiveLockEnd(user, useServerNow());
  if (!lockEnd) return null;

  function unlockAccount(): void {
    if (unlockUser.isPending) return;
    unlockUser.mutate(
      { params: { id: user.id } },
      {
        onSuccess: () => showToast(t("accessRestored", { name: user.name })),
        onError: (error) => showToast(getErrorMessage(error), "error"),
      },
    );
  }

  return (
    <Notice
      tone="warning"
      icon={Lock}
      lead={t("lock.until", { time: formatTime(lockEnd) })}
      action={isOwnAccount ? undefined : { label: t("lock.unlock"), onPress: unlockAccount }}
    >
      {t("lock.cause")}
    </Notice>
  );
}
