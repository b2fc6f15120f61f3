import * as z from "zod";
import { MOVEMENT_TYPES, QUERY_ANSWERS, RETURN_REASONS } from "../constants";
import * as fields from "./fields";
import { movementLinesSchema } from "./lines";
import { ledgerSchema, quantityLineSchema } from "./records";
import { movementViewSchema, stockSchema } from "./views";

const movementShape = {
  type: z.enum(["receipt", "return"]),
  lines: movementLinesSchema,
  reason: z.enum(RETURN_REASONS).nullish().describe("Required for a return"),
};

const movementsResponseSchema = z.object({
  movements: z.array(
    quantityLineSchema.extend({
      id: z.string(),
      type: z.enum(MOVEMENT_TYPES),
      sessionId: z.string().nullable(),
    }),
  ),
});

const sectionQuerySchema = z.object({ section: fields.sectionSchema });

export const movementContracts = {
  getStock: { summary: "Read a section's stock", query: sectionQuerySchema, response: stockSchema },
  getLedger: {
    summary: "Read the records that a section's current stock and session are derived from",
    query: sectionQuerySchema,
    response: ledgerSchema,
  },
  listMovements: {
    summary: "List a day's receipts and returns, newest first",
    query: z.object({ day: fields.daySchema, section: fields.sectionSchema.optional() }),
    response: z.object({ items: z.array(movementViewSchema) }),
  },
  listUsualProducts: {
    summary: "List the products of the last four weeks' receipts, most often delivered first",
    query: sectionQuerySchema,
    response: z.object({ productIds: z.array(z.string()) }),
  },
  recordMovement: {
    summary: "Book a receipt or a return: all lines or none",
    body: z.object({ ...fields.envelopeShape, ...movementShape, section: fields.sectionSchema }),
    response: movementsResponseSchema,
  },
  reverseMovement: {
    summary: "Undo a receipt or return line, and book the right quantity if there is one",
    params: fields.idParamsSchema,
    body: z.object({
      ...fields.envelopeShape,
      note: fields.noteSchema,
      qty: fields.quantitySchema.nullish(),
    }),
    response: movementsResponseSchema,
  },
  addForgottenMovement: {
    summary: "Add a receipt or a return to a handed-over session",
    params: fields.idParamsSchema,
    body: z.object({ id: fields.idSchema, ...movementShape, note: fields.noteSchema }),
    response: movementsResponseSchema,
  },
  queryDelivery: {
    summary: "Say that another quantity came than a receipt line has",
    params: fields.idParamsSchema,
    body: z.object({
      ...fields.envelopeShape,
      qty: fields.quantitySchema,
      note: fields.optionalNoteSchema.nullish(),
    }),
    response: fields.idResponseSchema,
  },
  answerDeliveryQuery: {
    summary: "Uphold a delivery query, which corrects the line, or decline it",
    params: fields.idParamsSchema,
    body: z.object({ answer: z.enum(QUERY_ANSWERS), note: fields.optionalNoteSchema.nullish() }),
    response: fields.idResponseSchema,
  },
};

export type MovementsResponse = z.infer<typeof movementsResponseSchema>;
