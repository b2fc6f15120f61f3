import { createMemoryStorage } from "../support/testPhone";

export function createStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    multiGet: async (keys: string[]) =>
      keys.map((key) => [key, storage.values.get(key) ?? null] as const),
  };
}
