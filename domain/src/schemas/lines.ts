import * as z from "zod";
import { LIMITS } from "../constants";
import { idSchema, quantitySchema } from "./fields";
import type { QuantityLine } from "./records";

const uniqueProductsCheck = z.refine<QuantityLine[]>(
  (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
  "Expected each productId at most once",
);

export const countLinesSchema = z
  .array(z.object({ productId: idSchema, qty: quantitySchema }))
  .max(LIMITS.lineCount)
  .check(uniqueProductsCheck);

export const movementLinesSchema = z
  .array(z.object({ productId: idSchema, qty: quantitySchema.min(1) }))
  .min(1)
  .max(LIMITS.lineCount)
  .check(uniqueProductsCheck);
