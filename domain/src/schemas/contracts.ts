import type * as z from "zod";
import type { RouteName } from "../api/routes";
import { accountContracts } from "./accounts";
import { auditContracts } from "./audit";
import { movementContracts } from "./movements";
import { productImportContracts } from "./product-import";
import { productContracts } from "./products";
import { reportContracts } from "./reports";
import { reviewContracts } from "./review";
import { sessionContracts } from "./sessions";
import { systemContracts } from "./system";

export type Contract = {
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the response is a file. */
  response?: z.ZodType;
};

export const CONTRACTS = {
  ...accountContracts,
  ...productContracts,
  ...productImportContracts,
  ...movementContracts,
  ...sessionContracts,
  ...reviewContracts,
  ...reportContracts,
  ...auditContracts,
  ...systemContracts,
} satisfies Record<RouteName, Contract>;
