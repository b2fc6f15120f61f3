import * as z from "zod";
import { LIMITS } from "../constants";
import * as fields from "./fields";
import { priceChangeSchema, productSchema } from "./records";

export const productFieldsSchema = z.object({
  name: fields.nameSchema,
  section: fields.sectionSchema,
  unitPrice: fields.unitPriceSchema,
});

export const newProductSchema = productFieldsSchema.extend({
  id: fields.idSchema,
  active: z.boolean().default(true),
});

export const productContracts = {
  listProducts: {
    summary: "List every product, in shelf order",
    response: z.object({ items: z.array(productSchema) }),
  },
  createProduct: { summary: "Create a product", body: newProductSchema, response: productSchema },
  updateProduct: {
    summary: "Change or deactivate a product",
    params: fields.idParamsSchema,
    body: productFieldsSchema.extend({ active: z.boolean() }).partial(),
    response: productSchema,
  },
  reorderProducts: {
    summary: "Put the listed products in this shelf order",
    body: z.object({ productIds: z.array(fields.idSchema).max(LIMITS.lineCount) }),
    response: fields.emptyResponseSchema,
  },
  listPriceChanges: {
    summary: "List a product's price changes, newest first",
    params: fields.idParamsSchema,
    response: z.object({ items: z.array(priceChangeSchema) }),
  },
};

export type ProductFields = z.infer<typeof productFieldsSchema>;
export type NewProduct = z.infer<typeof newProductSchema>;
