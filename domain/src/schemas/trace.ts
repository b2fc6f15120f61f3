import * as z from "zod";
import { COUNT_KINDS, RETURN_REASONS, RULINGS } from "../constants";
import { movementViewSchema } from "./views";

const entryShape = {
  id: z.string(),
  occurredAt: z.string(),
  change: z.number().describe("What the entry adds to the balance"),
  balance: z.number().describe("Units held, left on the shelf or waiting, after the entry"),
};

const movementEntrySchema = z.object({
  ...entryShape,
  kind: z.literal("movement"),
  type: movementViewSchema.shape.type,
  sessionId: z.string().nullable(),
  sellerId: z.string().nullable(),
  createdBy: z.string(),
  qty: z.number(),
  reason: z.enum(RETURN_REASONS).nullable(),
  note: z.string().nullable(),
  isLate: z.boolean(),
  isCorrection: z.boolean(),
  reversal: movementViewSchema.shape.lines.element.shape.reversal,
});

const countEntrySchema = z.object({
  ...entryShape,
  kind: z.literal("count"),
  type: z.enum(COUNT_KINDS),
  sessionId: z.string(),
  sellerId: z.string(),
  witnessId: z.string().nullable(),
  qty: z.number().describe("After corrections and rulings"),
  signedQty: z.number(),
  correction: z.object({ createdBy: z.string(), note: z.string() }).nullable(),
  result: z
    .object({ sold: z.number(), soldValue: z.number(), sessionShortfall: z.number() })
    .nullable()
    .describe("Set on the outgoing count of an ended session"),
});

const traceDisputeSchema = z.object({
  id: z.string(),
  occurredAt: z.string(),
  sessionId: z.string().describe("The incoming session"),
  outgoingSellerId: z.string(),
  incomingSellerId: z.string(),
  incomingQty: z.number(),
  missingQty: z.number().describe("Negative when the incoming seller found more"),
  ruling: z.enum(RULINGS).nullable(),
  ruledBy: z.string().nullable(),
  note: z.string().nullable(),
});

const disputeEntrySchema = traceDisputeSchema.extend({ ...entryShape, kind: z.literal("dispute") });

export const traceEntrySchema = z.discriminatedUnion("kind", [
  movementEntrySchema,
  countEntrySchema,
  disputeEntrySchema,
]);

/** TRACE_TERMS gives the sign with which each figure leads from `opening` to `closing`. */
export const traceSummarySchema = z.object({
  opening: z.number(),
  firstCount: z.number().describe("Found by a section's very first count"),
  received: z.number(),
  returned: z.number(),
  sold: z.number().describe("By the sessions that opened in the range"),
  soldByEarlierSession: z.number().describe("Counted in the range by a session opened before it"),
  soldAfterRange: z.number().describe("The part of sold that was counted after the range"),
  lost: z.number().describe("Ruled the shop's loss"),
  disputed: z.number().describe("Missing in disputes that have no ruling"),
  closing: z.number(),
  soldValue: z.number(),
  lossCount: z.number().describe("The number of disputes behind lost and disputed"),
  largestLosses: z.array(traceDisputeSchema),
});

export type TraceMovementEntry = z.infer<typeof movementEntrySchema>;
export type TraceCountEntry = z.infer<typeof countEntrySchema>;
export type TraceDispute = z.infer<typeof traceDisputeSchema>;
export type TraceEntry = z.infer<typeof traceEntrySchema>;
export type TraceSummary = z.infer<typeof traceSummarySchema>;
