import { ADMIN, type RouteDefinition } from "./route-definition";

export const REPORT_ROUTES = {
  getDashboard: { method: "GET", path: "/dashboard", roles: ADMIN },
  listProductTotals: { method: "GET", path: "/dashboard/products", roles: ADMIN },
  getPendingDecisions: { method: "GET", path: "/dashboard/decisions", roles: ADMIN },
  getTraceSummary: { method: "GET", path: "/trace/summary", roles: ADMIN },
  listTraceEntries: { method: "GET", path: "/trace/entries", roles: ADMIN },
  exportWorkbook: { method: "GET", path: "/export", roles: ADMIN },
} satisfies Record<string, RouteDefinition>;
