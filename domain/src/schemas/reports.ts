import * as z from "zod";
import { RETURN_REASONS } from "../constants";
import * as fields from "./fields";
import { quantityLineSchema } from "./records";
import { traceEntrySchema, traceSummarySchema } from "./trace";
import { aggregateTotalsSchema } from "./views";

const rangeQuerySchema = z
  .object({ ...fields.dayRangeShape, section: fields.sectionSchema.optional() })
  .check(fields.dayRangeCheck);

const traceQuerySchema = z
  .object({ ...fields.dayRangeShape, productId: fields.idSchema })
  .check(fields.dayRangeCheck);

const exportQuerySchema = rangeQuerySchema.safeExtend({
  language: z.enum(["en", "fr"]).default("en"),
});

const returnedByReasonSchema = z.record(z.enum(RETURN_REASONS), z.number());

const rangeTotalsSchema = z.object({
  received: z.number(),
  returned: z.number(),
  sold: z.number(),
  remaining: z.number(),
  soldValue: z.number(),
});

const dashboardSchema = z.object({
  totals: rangeTotalsSchema,
  returnedByReason: returnedByReasonSchema,
  sellers: z.array(
    aggregateTotalsSchema.extend({ sellerId: z.string(), hasEndedSession: z.boolean() }),
  ),
  days: z.array(z.object({ date: z.string(), soldValue: z.number() })),
});

const productTotalsSchema = rangeTotalsSchema.extend({
  productId: z.string(),
  returnedByReason: returnedByReasonSchema,
});

const pendingItemsSchema = z
  .object({ count: z.number(), sessionId: z.string().describe("The session of the oldest one") })
  .nullable();

const pendingDecisionsSchema = z.object({
  disputes: pendingItemsSchema,
  deliveryQueries: pendingItemsSchema,
  refusedEntries: pendingItemsSchema,
  handedOverSessionCount: z.number(),
  validatedSessionCount: z.number(),
  unassignedStock: z.array(
    z.object({ section: fields.sectionSchema, lines: z.array(quantityLineSchema) }),
  ),
  awaitedQuickCounts: z.array(
    z.object({ sessionId: z.string(), sellerId: z.string(), productIds: z.array(z.string()) }),
  ),
  lockedUsers: z.array(z.object({ id: z.string(), lockedUntil: z.string() })),
});

export const reportContracts = {
  getDashboard: {
    summary: "Read the totals of a range of days, by seller, with the 7 days ending on its last",
    query: rangeQuerySchema,
    response: dashboardSchema,
  },
  listProductTotals: {
    summary: "List the dashboard's totals by product",
    query: rangeQuerySchema,
    response: z.object({ items: z.array(productTotalsSchema) }),
  },
  getPendingDecisions: {
    summary: "Read what waits for the administrator",
    response: pendingDecisionsSchema,
  },
  getTraceSummary: {
    summary: "Reconcile a product's stock over a range of days",
    query: traceQuerySchema,
    response: traceSummarySchema,
  },
  listTraceEntries: {
    summary: "List a product's movements, counts and disputes with its balance, oldest first",
    query: traceQuerySchema.safeExtend({ cursor: fields.daySchema.optional() }),
    response: z.object({ items: z.array(traceEntrySchema), nextCursor: z.string().nullable() }),
  },
  exportWorkbook: {
    summary: "Download the sessions, movements and daily sales of a range of days as xlsx",
    query: exportQuerySchema,
  },
};

export type RangeQuery = z.infer<typeof rangeQuerySchema>;
export type TraceQuery = z.infer<typeof traceQuerySchema>;
export type ExportQuery = z.infer<typeof exportQuerySchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
export type ProductTotals = z.infer<typeof productTotalsSchema>;
export type PendingItems = z.infer<typeof pendingItemsSchema>;
export type PendingDecisions = z.infer<typeof pendingDecisionsSchema>;
