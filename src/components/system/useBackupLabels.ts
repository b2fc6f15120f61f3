import type { Backup } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

export function useBackupLabels({ createdAt, sizeBytes }: Backup): { date: string; size: string } {
  const { t } = useTranslation("system");
  const { formatDayAndTime, formatQuantity } = useFormat();
  const kilobytes = Math.ceil(sizeBytes / 1_000);
  const megabytes = Math.round(kilobytes / 100) / 10;

  return {
    date: formatDayAndTime(createdAt, "date"),
    size:
      megabytes < 1
        ? t("backups.kilobytes", { size: formatQuantity(kilobytes) })
        : t("backups.megabytes", { size: formatQuantity(megabytes) }),
  };
}
