import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBackupStatus } from "@/hooks/api/useBackups";
import { useClockComparison } from "@/hooks/api/useClockComparison";

import { BackupNotice } from "./BackupNotice";
import { ClockSkewNotice } from "./ClockSkewNotice";

/** The server's problems that need the administrator. Renders nothing when there are none. */
export function SystemNotices(): ReactElement {
  const { t } = useTranslation("system");
  const { data: backupStatus } = useBackupStatus();
  const { skew } = useClockComparison();

  return (
    <>
      {skew && (
        <ClockSkewNotice
          skew={skew}
          hint={t("clock.seeHow")}
          onPress={() => router.push("/admin/server")}
        />
      )}
      {backupStatus && (
        <BackupNotice status={backupStatus} onPress={() => router.push("/admin/backups")} />
      )}
    </>
  );
}
