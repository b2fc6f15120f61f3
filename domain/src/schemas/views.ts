import * as z from "zod";
import { PAYMENT_METHODS, SESSION_STATES, WARNING_CODES } from "../constants";
import { errorBodySchema, sectionSchema } from "./fields";
import * as records from "./records";

const sessionLineSchema = z.object({
  productId: z.string(),
  incoming: z.number().describe("After corrections and rulings"),
  assigned: z.number(),
  returned: z.number(),
  outgoing: z.number().nullable().describe("Null while the session is open"),
  stock: z.number().describe("Current stock, or what was left once the outgoing count is signed"),
  sold: z.number(),
  expected: z.number(),
  countError: z.boolean(),
  unitPrice: z.number().describe("The session's latest price"),
  priceTiers: z.array(z.object({ qty: z.number(), unitPrice: z.number() })),
  signedIncoming: z.number(),
  signedOutgoing: z.number().nullable(),
  countedAt: z.string(),
  awaitsQuickCount: z.boolean().describe("Its price changed and no quick count has followed"),
});

const sessionTotalsSchema = z.object({
  soldQty: z.number(),
  expected: z.number(),
  collected: z.number(),
  collectedByMethod: z.record(z.enum(PAYMENT_METHODS), z.number()),
  shortfall: z.number(),
  surplus: z.number(),
  shortfallRate: z.number().describe("A fraction"),
  excused: z.number(),
  remainingShortfall: z.number(),
});

/** Totals over several sessions. An open session adds to soldQty and soldValue only. */
export const aggregateTotalsSchema = z.object({
  sessionCount: z.number(),
  soldQty: z.number(),
  soldValue: z.number(),
  shortfall: z.number(),
  surplus: z.number(),
  shortfallRate: z.number(),
  excused: z.number(),
  remainingShortfall: z.number(),
});

const disputeViewSchema = records.disputeSchema.extend({
  outgoingSellerId: z.string(),
  incomingSellerId: z.string(),
  missingQty: z.number().describe("Negative when the incoming seller found more"),
  outgoingCost: z.number().describe("Added to the outgoing seller's expected by ruling incoming"),
  incomingCost: z.number().describe("Added to the incoming seller's expected by ruling outgoing"),
});

export const movementViewSchema = records.movementBatchSchema
  .omit({ isReversal: true, deviceId: true, seq: true })
  .extend({
    type: z.enum(["receipt", "return"]),
    sessionId: z.string().nullable().describe("Null for a waiting receipt or a return in a gap"),
    sellerId: z.string().nullable(),
    sessionState: z.enum(SESSION_STATES).nullable().describe("In a gap, the next session's"),
    isInGap: z.boolean(),
    isLate: z.boolean(),
    isCorrection: z.boolean(),
    lines: z.array(
      records.quantityLineSchema.extend({
        id: z.string(),
        unitPrice: z.number().optional().describe("The price at `occurredAt`, in a day's list"),
        reversal: z
          .object({
            id: z.string(),
            note: z.string().nullable(),
            createdBy: z.string(),
            createdAt: z.string(),
            correctedQty: z.number(),
          })
          .nullable(),
      }),
    ),
  });

const warningSchema = z.object({
  code: z.enum(WARNING_CODES),
  productIds: z.array(z.string()),
});

const refusedEntrySchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  type: z.enum(["receipt", "return", "payment"]),
  code: errorBodySchema.shape.code,
  lines: z.array(records.quantityLineSchema),
  amount: z.number().nullable(),
  occurredAt: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  dismissedAt: z.string().nullable(),
});

const neighbourSchema = records.sessionRecordSchema
  .pick({ id: true, sellerId: true, state: true })
  .nullable();

const sessionViewSchema = records.sessionRecordSchema.extend({
  lines: z.array(sessionLineSchema),
  totals: sessionTotalsSchema,
  disputes: z.array(disputeViewSchema).describe("At either end of the session"),
  counts: z.array(records.countSchema.extend({ isCancelled: z.boolean() })),
  movements: z.array(movementViewSchema).describe("With those of the gap before it; newest first"),
  payments: z.array(records.paymentSchema.extend({ isVoided: z.boolean() })),
  handovers: z.array(records.handoverSchema),
  deliveryQueries: z.array(records.deliveryQuerySchema),
  corrections: z.array(records.correctionSchema),
  excuses: z.array(records.excuseSchema.extend({ isVoided: z.boolean() })),
  resultChanges: z.array(records.resultChangeSchema),
  priceChanges: z.array(records.priceChangeSchema),
  warnings: z.array(warningSchema),
  previousSession: neighbourSchema,
  nextSession: neighbourSchema,
  uncheckedQty: z.number().describe("Units left on the shelf that nobody has recounted"),
});

export const sessionDetailSchema = sessionViewSchema.extend({
  refusedEntries: z.array(refusedEntrySchema),
  unsyncedUserIds: z
    .array(z.string())
    .describe("Who booked movements from a device that has not connected since the cut-off"),
  seal: z.string().nullable(),
});

export const sessionSummarySchema = records.sessionRecordSchema.extend({
  totals: sessionTotalsSchema,
  warningCodes: z.array(z.enum(WARNING_CODES)),
  disputeCount: z.number(),
  unruledDisputeCount: z.number(),
  unansweredQueryCount: z.number(),
  seal: z.string().nullable(),
});

const stockLineSchema = records.quantityLineSchema.extend({ unassignedQty: z.number() });

export const stockSchema = z.object({
  section: sectionSchema,
  sessionId: z.string().nullable().describe("Null in a gap"),
  sellerId: z.string().nullable(),
  lines: z.array(stockLineSchema).describe("In a gap, qty is what is left on the shelf"),
});

export type SessionLine = z.infer<typeof sessionLineSchema>;
export type PriceTier = SessionLine["priceTiers"][number];
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;
export type AggregateTotals = z.infer<typeof aggregateTotalsSchema>;
export type DisputeView = z.infer<typeof disputeViewSchema>;
export type MovementView = z.infer<typeof movementViewSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type RefusedEntry = z.infer<typeof refusedEntrySchema>;
export type SessionView = z.infer<typeof sessionViewSchema>;
export type SessionDetail = z.infer<typeof sessionDetailSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
export type StockLine = z.infer<typeof stockLineSchema>;
export type Stock = z.infer<typeof stockSchema>;
