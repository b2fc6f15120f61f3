import type { BackupStatus } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface BackupNoticeProps {
  status: BackupStatus;
  onPress?: () => void;
}

/** Warns of a failed or overdue backup, and says what to do about it. */
export function BackupNotice({ status, onPress }: BackupNoticeProps): ReactElement | null {
  const { t } = useTranslation("system");
  const { formatDay } = useFormat();
  const [newest] = status.items;

  if (status.failure) {
    return (
      <Notice tone="danger" lead={t("backups.failed")} onPress={onPress}>
        {t(`backups.failureReasons.${status.failure.reason}`)}
      </Notice>
    );
  }
  if (!status.isOverdue || !newest) return null;

  const lead = t("backups.overdue", { day: formatDay(newest.createdAt, "date") });
  return (
    <Notice tone="warning" lead={lead} onPress={onPress}>
      {t("backups.overdueHint")}
    </Notice>
  );
}
