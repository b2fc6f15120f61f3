import type { Backup, BackupStatus } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { saveFile } from "@/services/files/saveFile";

import { useApiQuery } from "./useApiQuery";
import { useApi } from "./useServices";

const RUNNING_POLL_INTERVAL_MS = 1_000;
const IDLE_POLL_INTERVAL_MS = 60_000;

/** Polls, because a backup changes no record and so sends no live event. */
export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useApiQuery(
    "getBackupStatus",
    {},
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.isRunning ? RUNNING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
    },
  );
}

export function useDownloadBackup(): (backup: Backup, pin: string) => Promise<void> {
  const api = useApi();
  return async ({ fileName }, pin) => {
    const file = await api.downloadFile("downloadBackup", { params: { fileName }, body: { pin } });
    await saveFile(file, fileName);
  };
}
