import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { Button, Screen, showToast } from "@/components/ui";
import { useApiMutation, useIsOnline } from "@/hooks/api";
import { useBackupStatus } from "@/hooks/api/useBackups";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { BackupNotice } from "./BackupNotice";
import { BackupOverview } from "./BackupOverview";

export function BackupsScreen(): ReactElement {
  const { t } = useTranslation("system");
  const query = useBackupStatus();
  const status = query.data;

  return (
    <Screen
      back
      title={t("backups.title")}
      footer={status && <BackupButton isRunning={status.isRunning} />}
    >
      {status ? (
        <>
          <BackupNotice status={status} />
          <BackupOverview status={status} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function BackupButton({ isRunning }: { isRunning: boolean }): ReactElement {
  const { t } = useTranslation("system");
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useApiMutation("startBackup");
  const isBusy = isOnline && (isRunning || isPending);

  function startBackup(): void {
    mutate({}, { onError: (error) => showToast(getErrorMessage(error), "error") });
  }

  return (
    <Button
      label={t(isBusy ? "backups.running" : "backups.backUpNow")}
      loading={isBusy}
      disabledReason={isOnline ? undefined : t("backups.offline")}
      onPress={startBackup}
    />
  );
}
