import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { create } from "zustand";

import { DraftRepository } from "@/services/count/draftRepository";
import type { SheetDraft } from "@/services/count/sheetDraft";

import { useServerId } from "../api";

/** The repositories by server id. A value is null while its storage is being read. */
const useRepositoryStore = create<Record<string, DraftRepository | null>>(() => ({}));

async function loadRepository(serverId: string): Promise<void> {
  if (serverId in useRepositoryStore.getState()) return;
  useRepositoryStore.setState({ [serverId]: null });
  useRepositoryStore.setState({ [serverId]: await DraftRepository.open(AsyncStorage, serverId) });
}

/** The draft of `userId` that `keySegments` name on this server. Null until storage is read. */
export function useSheetDraft(userId: string, ...keySegments: string[]): SheetDraft | null {
  const serverId = useServerId();
  const repository = useRepositoryStore((repositories) => repositories[serverId]);

  useEffect(() => {
    void loadRepository(serverId);
  }, [serverId]);

  return repository?.getDraft([userId, ...keySegments]) ?? null;
}
