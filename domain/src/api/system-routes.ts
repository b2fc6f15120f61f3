import { ADMIN, type RouteDefinition } from "./route-definition";

export const SYSTEM_ROUTES = {
  getServerAddresses: { method: "GET", path: "/server/addresses", roles: ADMIN },
  verifySeals: { method: "GET", path: "/seals/verification", roles: ADMIN },
  getBackupStatus: { method: "GET", path: "/backups", roles: ADMIN },
  startBackup: { method: "POST", path: "/backups", roles: ADMIN },
  downloadBackup: { method: "POST", path: "/backups/:fileName/download", roles: ADMIN },
} satisfies Record<string, RouteDefinition>;
