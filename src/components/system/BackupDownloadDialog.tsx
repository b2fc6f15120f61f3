import type { Backup } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PinDialog, showToast } from "@/components/ui";
import { useDownloadBackup } from "@/hooks/api/useBackups";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { useBackupLabels } from "./useBackupLabels";

interface BackupDownloadDialogProps {
  backup: Backup;
  onClose: () => void;
}

export function BackupDownloadDialog({ backup, onClose }: BackupDownloadDialogProps): ReactElement {
  const { t } = useTranslation("system");
  const labels = useBackupLabels(backup);
  const downloadBackup = useDownloadBackup();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    setErrorMessage(undefined);
    setIsDownloading(true);
    try {
      await downloadBackup(backup, pin);
      onClose();
      showToast(t("backups.downloaded"));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsDownloading(false);
    }
  }

  return (
    <PinDialog
      visible
      title={t("backups.downloadTitle")}
      description={t("backups.downloadHint", labels)}
      confirmLabel={t("backups.download")}
      busy={isDownloading}
      error={errorMessage}
      onSubmit={submitPin}
      onClose={onClose}
    />
  );
}
