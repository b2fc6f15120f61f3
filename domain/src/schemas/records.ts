import * as z from "zod";
import {
  CORRECTED_FIELDS,
  COUNT_KINDS,
  EXCUSE_REASONS,
  MOVEMENT_TYPES,
  PAYMENT_METHODS,
  QUERY_ANSWERS,
  RESULT_CHANGE_CAUSES,
  RETURN_REASONS,
  RULINGS,
  SESSION_STATES,
} from "../constants";
import { sectionSchema } from "./fields";

// Every timestamp of a record is ISO 8601 in UTC with milliseconds, so they compare as strings.
const authorShape = { id: z.string(), createdBy: z.string(), createdAt: z.string() };
const deviceWriteShape = {
  ...authorShape,
  occurredAt: z.string().describe("When it happened; createdAt is when it reached the server"),
  deviceId: z.string().nullable(),
  seq: z.number().nullable(),
};

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  section: sectionSchema,
  unitPrice: z.number(),
  active: z.boolean(),
  shelfIndex: z.number(),
});

export const priceChangeSchema = z.object({
  ...authorShape,
  productId: z.string(),
  oldPrice: z.number(),
  newPrice: z.number(),
});

export const sessionRecordSchema = z.object({
  id: z.string(),
  section: sectionSchema,
  ordinal: z.number().describe("1 for the section's first session"),
  sellerId: z.string(),
  state: z.enum(SESSION_STATES),
  openedAt: z.string(),
  cutOffAt: z.string().nullable().describe("When the signed outgoing count was finished"),
  endedAt: z.string().nullable(),
  validatedAt: z.string().nullable(),
  validatedBy: z.string().nullable(),
  closedAt: z.string().nullable(),
  closedBy: z.string().nullable(),
});

export const quantityLineSchema = z.object({ productId: z.string(), qty: z.number() });

export const countSchema = z.object({
  ...deviceWriteShape,
  sessionId: z.string(),
  kind: z.enum(COUNT_KINDS),
  witnessId: z.string().nullable(),
  lines: z.array(quantityLineSchema),
});

const movementLineSchema = quantityLineSchema.extend({
  id: z.string(),
  reversesId: z.string().nullable(),
  sourceId: z.string().nullable().describe("The receipt line assigned, or the line corrected"),
});

export const movementBatchSchema = z.object({
  ...deviceWriteShape,
  type: z.enum(MOVEMENT_TYPES),
  section: sectionSchema,
  isReversal: z.boolean(),
  sessionId: z.string().nullable().describe("Set on assignments only"),
  reason: z.enum(RETURN_REASONS).nullable(),
  note: z.string().nullable(),
  lines: z.array(movementLineSchema),
});

export const paymentSchema = z.object({
  ...deviceWriteShape,
  sessionId: z.string(),
  method: z.enum(PAYMENT_METHODS),
  amount: z.number(),
  reference: z.string().nullable(),
  isRepeatedReference: z.boolean(),
  replacesId: z.string().nullable(),
});

export const handoverSchema = z.object({
  id: z.string().describe("Also the id of its outgoing count"),
  fromSessionId: z.string(),
  toSessionId: z.string().nullable(),
  signedBy: z.string(),
  outgoingConfirmedAt: z.string(),
  incomingConfirmedAt: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  cancelledBy: z.string().nullable(),
  movedProductIds: z.array(z.string()).describe("Products with a movement after the cut-off"),
});

export const disputeSchema = z.object({
  id: z.string(),
  sessionId: z.string().describe("The incoming session"),
  previousSessionId: z.string(),
  productId: z.string(),
  outgoingQty: z.number(),
  gapReturnedQty: z.number(),
  incomingQty: z.number(),
  createdAt: z.string(),
  ruling: z.enum(RULINGS).nullable(),
  note: z.string().nullable(),
  ruledBy: z.string().nullable(),
  ruledAt: z.string().nullable(),
  resolvedAt: z.string().nullable().describe("When a later record made the two counts agree"),
});

export const deliveryQuerySchema = z.object({
  ...authorShape,
  sessionId: z.string(),
  movementId: z.string(),
  productId: z.string(),
  bookedQty: z.number(),
  claimedQty: z.number(),
  note: z.string().nullable(),
  answer: z.enum(QUERY_ANSWERS).nullable(),
  answerNote: z.string().nullable(),
  answeredBy: z.string().nullable(),
  answeredAt: z.string().nullable(),
});

export const correctionSchema = z.object({
  ...authorShape,
  sessionId: z.string(),
  productId: z.string(),
  field: z.enum(CORRECTED_FIELDS),
  previousValue: z.number(),
  value: z.number(),
  note: z.string(),
});

export const excuseSchema = z.object({
  ...authorShape,
  sessionId: z.string(),
  amount: z.number(),
  reason: z.enum(EXCUSE_REASONS),
  note: z.string().nullable(),
  replacesId: z.string().nullable(),
});

export const resultChangeSchema = z.object({
  ...authorShape,
  sessionId: z.string(),
  cause: z.enum(RESULT_CHANGE_CAUSES),
  note: z.string().nullable(),
  productIds: z.array(z.string()),
  expectedDelta: z.number(),
  collectedDelta: z.number(),
  excusedDelta: z.number(),
});

/** The records of consecutive sessions of one section. Each list is in order of creation. */
export const ledgerSchema = z.object({
  section: sectionSchema,
  includesFirstSession: z.boolean(),
  includesLatestSession: z.boolean(),
  products: z.array(productSchema).describe("In shelf order"),
  priceChanges: z.array(priceChangeSchema),
  sessions: z.array(sessionRecordSchema),
  counts: z.array(countSchema),
  movementBatches: z.array(movementBatchSchema),
  payments: z.array(paymentSchema),
  handovers: z.array(handoverSchema),
  disputes: z.array(disputeSchema),
  deliveryQueries: z.array(deliveryQuerySchema),
  corrections: z.array(correctionSchema),
  excuses: z.array(excuseSchema),
  resultChanges: z.array(resultChangeSchema),
});

export type Product = z.infer<typeof productSchema>;
export type PriceChange = z.infer<typeof priceChangeSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type QuantityLine = z.infer<typeof quantityLineSchema>;
export type Count = z.infer<typeof countSchema>;
export type MovementLine = z.infer<typeof movementLineSchema>;
export type MovementBatch = z.infer<typeof movementBatchSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Handover = z.infer<typeof handoverSchema>;
export type Dispute = z.infer<typeof disputeSchema>;
export type DeliveryQuery = z.infer<typeof deliveryQuerySchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type Excuse = z.infer<typeof excuseSchema>;
export type ResultChange = z.infer<typeof resultChangeSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;
