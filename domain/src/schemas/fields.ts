import * as z from "zod";
import { countDays, isTimeZone } from "../calendar";
import { LIMITS, ROLES, SECTIONS } from "../constants";
import { ERROR_CODES } from "../errors";

// PostgreSQL text cannot hold NUL or an unpaired surrogate.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;
const MULTILINE_PATTERN = /^[^\0\p{Cs}]*$/u;
export const PIN_PATTERN = new RegExp(`^[0-9]{${LIMITS.minPinLength},${LIMITS.maxPinLength}}$`);

const singleLineSchema = z.string().trim().regex(SINGLE_LINE_PATTERN);

export const idSchema = z.uuid().toLowerCase();
export const roleSchema = z.enum(ROLES);
export const sectionSchema = z.enum(SECTIONS);
export const nameSchema = singleLineSchema.min(1).max(LIMITS.nameLength);
export const usernameSchema = singleLineSchema.min(1).max(LIMITS.usernameLength).toLowerCase();
export const referenceSchema = singleLineSchema.max(LIMITS.referenceLength);
export const optionalNoteSchema = z.string().trim().max(LIMITS.noteLength).regex(MULTILINE_PATTERN);
export const noteSchema = optionalNoteSchema.min(1);
export const pinSchema = z.string().regex(PIN_PATTERN);
export const quantitySchema = z.int().min(0).max(LIMITS.quantity);
export const amountSchema = z.int().min(0).max(LIMITS.amount);
export const unitPriceSchema = z.int().min(0).max(LIMITS.unitPrice);
export const deviceIdSchema = singleLineSchema.min(1).max(100);
const timestampSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date().regex(/^(19[7-9]|2)/);
export const monthSchema = z.string().regex(/^2[0-9]{3}-(0[1-9]|1[0-2])$/);
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, "Expected an IANA time zone");

export const idParamsSchema = z.object({ id: idSchema });
export const idResponseSchema = z.object({ id: z.string() });
export const emptyResponseSchema = z.object({});

export const dayRangeShape = { from: daySchema, to: daySchema };

export const dayRangeCheck = z.refine<{ from: string; to: string }>(
  ({ from, to }) => from <= to && countDays(from, to) <= LIMITS.rangeDays,
  { path: ["to"], error: `Expected a day from "from" to ${LIMITS.rangeDays} days after it` },
);

export const pageSizeSchema = z.coerce.number<number>().int().min(1).max(LIMITS.pageSize);

/** The fields of a write that a device can record before it sends it. */
export const envelopeShape = {
  id: idSchema,
  deviceId: deviceIdSchema,
  seq: z.int().min(0),
  recordedAt: timestampSchema.describe("When it happened, on the device's clock"),
  sentAt: timestampSchema.describe("When it was sent, on the device's clock"),
};
export type Envelope = z.infer<z.ZodObject<typeof envelopeShape>>;

export const errorBodySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  field: z.string().optional(),
  lockedUntil: z.string().optional(),
  productIds: z.array(z.string()).optional(),
  sessionId: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
