import { ROLES, type Role } from "../constants";

export type RouteDefinition = {
  method: "GET" | "POST" | "PATCH";
  path: string;
  roles: readonly Role[] | "public";
};

export const ALL_ROLES = ROLES;
export const ADMIN = ["admin"] as const;
