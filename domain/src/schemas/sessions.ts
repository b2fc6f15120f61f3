import * as z from "zod";
import { PAYMENT_METHODS, SESSION_STATES } from "../constants";
import { signInResponseSchema } from "./accounts";
import * as fields from "./fields";
import { countLinesSchema } from "./lines";
import { aggregateTotalsSchema, sessionDetailSchema, sessionSummarySchema } from "./views";

const countBodySchema = z.object({ ...fields.envelopeShape, counts: countLinesSchema });

const signedCountBodySchema = countBodySchema.extend({
  pin: fields.pinSchema.describe("The witness's when witnessId is given, otherwise the seller's"),
  witnessId: fields.idSchema.nullish(),
});

export const sessionContracts = {
  listSessions: {
    summary: "List sessions, newest first; a seller gets only their own",
    query: z.object({
      state: z.enum(SESSION_STATES).optional(),
      section: fields.sectionSchema.optional(),
      sellerId: fields.idSchema.optional(),
      from: fields.daySchema.optional(),
      to: fields.daySchema.optional(),
      cursor: fields.idSchema.optional(),
      limit: fields.pageSizeSchema.default(30),
    }),
    response: z.object({ items: z.array(sessionSummarySchema), nextCursor: z.string().nullable() }),
  },
  getStatement: {
    summary: "Read a seller's sessions of one month, oldest first, with their totals",
    query: z.object({ sellerId: fields.idSchema, month: fields.monthSchema }),
    response: z.object({ sessions: z.array(sessionSummarySchema), totals: aggregateTotalsSchema }),
  },
  getSession: {
    summary: "Read a session with its figures and records",
    params: fields.idParamsSchema,
    response: sessionDetailSchema,
  },
  openSession: {
    summary: "Open a session with an incoming count",
    body: countBodySchema,
    response: fields.idResponseSchema,
  },
  recordQuickCount: {
    summary: "Record a quick count of any products",
    params: fields.idParamsSchema,
    body: countBodySchema,
    response: fields.idResponseSchema,
  },
  recordPayment: {
    summary: "Record takings, or replace an earlier entry",
    params: fields.idParamsSchema,
    body: z.object({
      ...fields.envelopeShape,
      method: z.enum(PAYMENT_METHODS),
      amount: fields.amountSchema,
      reference: fields.referenceSchema.nullish(),
      replaces: fields.idSchema.nullish(),
    }),
    response: fields.idResponseSchema.extend({ isRepeatedReference: z.boolean() }),
  },
  checkReference: {
    summary: "Tell whether a mobile-money reference was recorded before",
    query: z.object({ reference: fields.referenceSchema, replaces: fields.idSchema.optional() }),
    response: z.object({ isRepeatedReference: z.boolean() }),
  },
  endSession: {
    summary: "Sign the outgoing count with no successor",
    params: fields.idParamsSchema,
    body: signedCountBodySchema,
    response: fields.idResponseSchema,
  },
  signHandover: {
    summary: "Sign the outgoing count of a handover",
    body: signedCountBodySchema.extend({ fromSessionId: fields.idSchema }),
    response: fields.idResponseSchema,
  },
  confirmHandover: {
    summary: "Sign the incoming count of a handover, and get the incoming seller's token",
    params: fields.idParamsSchema,
    body: countBodySchema.extend({ sellerId: fields.idSchema, pin: fields.pinSchema }),
    response: signInResponseSchema,
  },
  cancelHandover: {
    summary: "Cancel a handover that waits for its incoming seller",
    params: fields.idParamsSchema,
    response: fields.idResponseSchema,
  },
};
