import * as z from "zod";
import { LIMITS } from "../constants";
import * as fields from "./fields";
import { newProductSchema, productFieldsSchema } from "./products";

export const productImportContracts = {
  previewProductImport: {
    summary: "Read a CSV or xlsx price list, sent as the request body; saves nothing",
    query: z.object({ section: fields.sectionSchema.optional() }),
    response: z.object({
      products: z.array(productFieldsSchema),
      problems: z.array(z.object({ row: z.number(), message: z.string() })),
    }),
  },
  importProducts: {
    summary: "Create products together, leaving out those that exist",
    body: z.object({ products: z.array(newProductSchema).max(LIMITS.lineCount) }),
    response: z.object({ createdCount: z.number() }),
  },
};
