import { ADMIN, type RouteDefinition } from "./route-definition";

export const SYSTEM_ROUTES = {
  getServerAddresses: { method: "GET", path: "/server/addresses", roles: ADMIN },
} satisfies Record<string, RouteDefinition>;
