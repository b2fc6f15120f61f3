import * as z from "zod";
import { EXCUSE_REASONS, LIMITS, RULINGS, WARNING_CODES } from "../constants";
import * as fields from "./fields";

const byIdContract = { params: fields.idParamsSchema, response: fields.idResponseSchema };

const confirmedCollectedSchema = z
  .int()
  .optional()
  .describe("The takings that the caller confirms having received; refused if they changed");

const correctionShape = {
  id: fields.idSchema,
  productId: fields.idSchema,
  note: fields.noteSchema,
};

export const reviewContracts = {
  ruleOnDispute: {
    ...byIdContract,
    summary: "Say which count of a dispute was right",
    body: z.object({ ruling: z.enum(RULINGS), note: fields.optionalNoteSchema.nullish() }),
  },
  correctCount: {
    ...byIdContract,
    summary: "Correct one figure of a session's incoming or outgoing count",
    body: z.object({
      ...correctionShape,
      kind: z.enum(["incoming", "outgoing"]),
      qty: fields.quantitySchema,
      includeNeighbour: z
        .boolean()
        .default(true)
        .describe("Also correct the other seller's count of the same shelf"),
    }),
  },
  correctPrice: {
    ...byIdContract,
    summary: "Replace a mistyped price on one line of a session",
    body: z.object({
      ...correctionShape,
      previousPrice: fields.unitPriceSchema,
      unitPrice: fields.unitPriceSchema,
    }),
  },
  excuseShortfall: {
    ...byIdContract,
    summary: "Excuse part of a shortfall, or replace an earlier excuse (amount 0 withdraws it)",
    body: z.object({
      id: fields.idSchema,
      amount: fields.amountSchema,
      reason: z.enum(EXCUSE_REASONS),
      note: fields.optionalNoteSchema.nullish(),
      replaces: fields.idSchema.nullish(),
    }),
  },
  validateSession: {
    ...byIdContract,
    summary: "Validate a handed-over session",
    body: z.object({
      acceptWarnings: z.boolean().optional(),
      seenWarnings: z
        .array(z.enum(WARNING_CODES))
        .max(WARNING_CODES.length)
        .optional()
        .describe("Limits acceptWarnings to these warnings"),
      confirmedCollected: confirmedCollectedSchema,
      note: fields.optionalNoteSchema.nullish(),
    }),
  },
  reopenSession: { ...byIdContract, summary: "Take a validated session back to handed over" },
  closeSession: {
    ...byIdContract,
    summary: "Close and seal a validated session",
    body: z.object({ pin: fields.pinSchema }),
  },
  closeSessions: {
    summary: "Validate and close sessions that have no warning: all or none",
    body: z.object({
      sessions: z
        .array(z.object({ id: fields.idSchema, confirmedCollected: confirmedCollectedSchema }))
        .min(1)
        .max(LIMITS.closeBatchSize),
      pin: fields.pinSchema,
    }),
    response: fields.emptyResponseSchema,
  },
  dismissRefusedEntry: { ...byIdContract, summary: "Mark a refused entry as seen" },
};
