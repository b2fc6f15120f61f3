import { createMemoryStorage } from "../../../dev/support/memory-storage";

export function createStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    multiGet: async (keys: string[]) =>
      keys.map((key) => [key, storage.values.get(key) ?? null] as const),
  };
}
