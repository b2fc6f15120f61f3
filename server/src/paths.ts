import { fileURLToPath } from "node:url";

// Resolves to server/migrations from server/src, and to dist/migrations from dist/server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL("../../dist/web", import.meta.url));
export const DEFAULT_BACKUP_DIRECTORY = fileURLToPath(new URL("../../backups", import.meta.url));
