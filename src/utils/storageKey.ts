/** Increment it, and migrate the stored values, when the shape of one of them changes. */
export const STORAGE_FORMAT_VERSION = 1;

/** The key of a value that belongs to one server. It is also valid in the secure store. */
export function buildStorageKey(serverId: string, ...segments: string[]): string {
  return ["fournil", `v${STORAGE_FORMAT_VERSION}`, serverId, ...segments].join(".");
}
