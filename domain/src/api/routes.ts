import { REPORT_ROUTES } from "./report-routes";
import { ADMIN, ALL_ROLES, type RouteDefinition } from "./route-definition";
import { SYSTEM_ROUTES } from "./system-routes";

const SELLER = ["seller"] as const;
const ADMIN_OR_CLERK = ["admin", "clerk"] as const;
const ADMIN_OR_SELLER = ["admin", "seller"] as const;

/** Kept apart from the schemas in CONTRACTS so that the app can call the API without loading zod. */
export const ROUTES = {
  getStatus: { method: "GET", path: "/status", roles: "public" },
  setUpShop: { method: "POST", path: "/setup", roles: "public" },
  signIn: { method: "POST", path: "/auth/sign-in", roles: "public" },
  signOut: { method: "POST", path: "/auth/sign-out", roles: ALL_ROLES },
  verifyPin: { method: "POST", path: "/auth/verify-pin", roles: ALL_ROLES },
  changePin: { method: "POST", path: "/auth/change-pin", roles: ALL_ROLES },
  getShop: { method: "GET", path: "/shop", roles: ALL_ROLES },
  updateSettings: { method: "PATCH", path: "/settings", roles: ADMIN },

  listUsers: { method: "GET", path: "/users", roles: ADMIN },
  createUser: { method: "POST", path: "/users", roles: ADMIN },
  updateUser: { method: "PATCH", path: "/users/:id", roles: ADMIN },
  unlockUser: { method: "POST", path: "/users/:id/unlock", roles: ADMIN },

  listProducts: { method: "GET", path: "/products", roles: ALL_ROLES },
  createProduct: { method: "POST", path: "/products", roles: ADMIN },
  updateProduct: { method: "PATCH", path: "/products/:id", roles: ADMIN },
  reorderProducts: { method: "POST", path: "/products/order", roles: ADMIN },
  listPriceChanges: { method: "GET", path: "/products/:id/price-changes", roles: ADMIN },
  previewProductImport: { method: "POST", path: "/products/import-preview", roles: ADMIN },
  importProducts: { method: "POST", path: "/products/import", roles: ADMIN },

  getStock: { method: "GET", path: "/stock", roles: ALL_ROLES },
  getLedger: { method: "GET", path: "/ledger", roles: ALL_ROLES },
  listMovements: { method: "GET", path: "/movements", roles: ADMIN_OR_CLERK },
  listUsualProducts: { method: "GET", path: "/movements/usual-products", roles: ADMIN_OR_CLERK },
  recordMovement: { method: "POST", path: "/movements", roles: ADMIN_OR_CLERK },
  reverseMovement: { method: "POST", path: "/movements/:id/reverse", roles: ADMIN_OR_CLERK },
  queryDelivery: { method: "POST", path: "/movements/:id/queries", roles: SELLER },
  answerDeliveryQuery: { method: "POST", path: "/delivery-queries/:id/answer", roles: ADMIN },
  addForgottenMovement: { method: "POST", path: "/sessions/:id/movements", roles: ADMIN },

  listSessions: { method: "GET", path: "/sessions", roles: ADMIN_OR_SELLER },
  getStatement: { method: "GET", path: "/statement", roles: ADMIN_OR_SELLER },
  getSession: { method: "GET", path: "/sessions/:id", roles: ADMIN_OR_SELLER },
  openSession: { method: "POST", path: "/sessions", roles: SELLER },
  recordQuickCount: { method: "POST", path: "/sessions/:id/counts", roles: SELLER },
  recordPayment: { method: "POST", path: "/sessions/:id/payments", roles: ADMIN_OR_SELLER },
  checkReference: { method: "GET", path: "/payments/reference-check", roles: ADMIN_OR_SELLER },
  endSession: { method: "POST", path: "/sessions/:id/end", roles: ALL_ROLES },
  signHandover: { method: "POST", path: "/handovers", roles: ALL_ROLES },
  confirmHandover: { method: "POST", path: "/handovers/:id/confirm", roles: ALL_ROLES },
  cancelHandover: { method: "POST", path: "/handovers/:id/cancel", roles: ALL_ROLES },

  ruleOnDispute: { method: "POST", path: "/disputes/:id/ruling", roles: ADMIN },
  correctCount: { method: "POST", path: "/sessions/:id/count-corrections", roles: ADMIN },
  correctPrice: { method: "POST", path: "/sessions/:id/price-corrections", roles: ADMIN },
  excuseShortfall: { method: "POST", path: "/sessions/:id/excuses", roles: ADMIN },
  validateSession: { method: "POST", path: "/sessions/:id/validate", roles: ADMIN },
  reopenSession: { method: "POST", path: "/sessions/:id/reopen", roles: ADMIN },
  closeSession: { method: "POST", path: "/sessions/:id/close", roles: ADMIN },
  closeSessions: { method: "POST", path: "/sessions/close", roles: ADMIN },
  dismissRefusedEntry: { method: "POST", path: "/refused-entries/:id/dismiss", roles: ADMIN },
  listAuditEntries: { method: "GET", path: "/audit", roles: ADMIN },

  ...REPORT_ROUTES,
  ...SYSTEM_ROUTES,
} satisfies Record<string, RouteDefinition>;

export type RouteName = keyof typeof ROUTES;

/** Names the calling device in the audit log, on calls whose body has no `deviceId`. */
export const DEVICE_ID_HEADER = "x-device-id";

export function buildRoutePath(name: RouteName, params: Record<string, string> = {}): string {
  return ROUTES[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ""),
  );
}
