import type { Backup } from "@fournil/domain";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow } from "@/components/ui";

import { useBackupLabels } from "./useBackupLabels";

interface BackupRowProps {
  backup: Backup;
  onPress: () => void;
}

export function BackupRow({ backup, onPress }: BackupRowProps): ReactElement {
  const { t } = useTranslation("system");
  const { date, size } = useBackupLabels(backup);

  return (
    <ListRow
      title={date}
      subtitle={size}
      right={<Icon icon={Download} tone="accent" />}
      chevron={false}
      accessibilityLabel={t("backups.downloadLabel", { date })}
      onPress={onPress}
    />
  );
}
