import { ADMIN, type RouteDefinition } from "./route-definition";

export const REPORT_ROUTES = {
  getDashboard: { method: "GET", path: "/dashboard", roles: ADMIN },
} satisfies Record<string, RouteDefinition>;
