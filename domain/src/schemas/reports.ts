import * as z from "zod";
import { RETURN_REASONS } from "../constants";
import * as fields from "./fields";
import { aggregateTotalsSchema } from "./views";

const rangeQuerySchema = z
  .object({ ...fields.dayRangeShape, section: fields.sectionSchema.optional() })
  .check(fields.dayRangeCheck);

const dashboardSchema = z.object({
  totals: z.object({
    received: z.number(),
    returned: z.number(),
    sold: z.number(),
    remaining: z.number(),
    soldValue: z.number(),
  }),
  returnedByReason: z.record(z.enum(RETURN_REASONS), z.number()),
  sellers: z.array(aggregateTotalsSchema.extend({ sellerId: z.string() })),
  days: z.array(z.object({ date: z.string(), soldValue: z.number() })),
});

export const reportContracts = {
  getDashboard: {
    summary: "Read the totals of a range of days, by seller, with the 7 days ending on its last",
    query: rangeQuerySchema,
    response: dashboardSchema,
  },
};

export type RangeQuery = z.infer<typeof rangeQuerySchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
