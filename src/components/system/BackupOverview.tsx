import type { Backup, BackupStatus } from "@fournil/domain";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, EmptyState, ListRow, Notice, RowGroup, SectionHeading } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { BackupDownloadDialog } from "./BackupDownloadDialog";
import { BackupRow } from "./BackupRow";

export function BackupOverview({ status }: { status: BackupStatus }): ReactElement {
  const { t } = useTranslation("system");
  const { formatAge, formatDayAndTime } = useFormat();
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);
  const { items, isOverdue, failure } = status;
  const [newest] = items;

  if (!newest) {
    return (
      <EmptyState
        icon={DatabaseBackup}
        title={t("backups.none")}
        description={t("backups.noneHint")}
      />
    );
  }
  return (
    <>
      <Card padded={false} className="py-1.5">
        <ListRow
          icon={DatabaseBackup}
          iconTone={isOverdue || failure ? "warning" : "good"}
          title={t("backups.lastBackup", { age: formatAge(newest.createdAt) })}
          subtitle={formatDayAndTime(newest.createdAt, "full")}
        />
      </Card>
      <Notice lead={t("backups.copyLead")}>{t("backups.copyHint")}</Notice>
      <SectionHeading
        title={t("backups.listTitle")}
        detail={t("backups.count", { count: items.length })}
      />
      <RowGroup>
        {items.map((backup) => (
          <BackupRow
            key={backup.fileName}
            backup={backup}
            onPress={() => setSelectedBackup(backup)}
          />
        ))}
      </RowGroup>
      {selectedBackup && (
        <BackupDownloadDialog backup={selectedBackup} onClose={() => setSelectedBackup(null)} />
      )}
    </>
  );
}
