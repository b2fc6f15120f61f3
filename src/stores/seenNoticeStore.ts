import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { STORAGE_FORMAT_VERSION } from "@/utils/storageKey";

const MAX_KEYS_PER_USER = 2_000;

interface SeenNoticeState {
  /** The keys of the notices that each user has opened on this device, oldest first. */
  keysByUserId: Record<string, string[]>;
}

export const useSeenNoticeStore = create<SeenNoticeState>()(
  persist((): SeenNoticeState => ({ keysByUserId: {} }), {
    name: "fournil.seenNotices",
    version: STORAGE_FORMAT_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function markNoticesSeen(userId: string, keys: string[]): void {
  const { keysByUserId } = useSeenNoticeStore.getState();
  const seenKeys = keysByUserId[userId] ?? [];
  const newKeys = keys.filter((key) => !seenKeys.includes(key));
  if (newKeys.length === 0) return;
  const userKeys = [...seenKeys, ...newKeys].slice(-MAX_KEYS_PER_USER);
  useSeenNoticeStore.setState({ keysByUserId: { ...keysByUserId, [userId]: userKeys } });
}
