import * as z from "zod";
import { PRICE_LIST_LIMITS, PRICE_LIST_PROBLEM_CODES } from "../price-list/constants";
import * as fields from "./fields";
import { newProductSchema, productFieldsSchema } from "./products";

const { fileBytes, rowCount, columnCount } = PRICE_LIST_LIMITS;

const indexSchema = z.coerce.number<number>().int().min(0);
const columnIndexSchema = indexSchema
  .max(columnCount - 1)
  .describe("Zero-based; overrides the recognised header");

const priceListOptionsSchema = z.object({
  section: fields.sectionSchema.optional().describe("For rows that name neither section"),
  sheetIndex: indexSchema.optional().describe("An index into the response's sheetNames"),
  nameColumn: columnIndexSchema.optional(),
  priceColumn: columnIndexSchema.optional(),
  sectionColumn: z.union([z.literal("none"), columnIndexSchema]).optional(),
});

const priceListProblemSchema = z.object({
  row: z.number().describe("One-based, as a spreadsheet shows it"),
  message: z.string(),
  code: z.enum(PRICE_LIST_PROBLEM_CODES),
  value: z.string().describe("The rejected price, or else the row's name"),
});

const priceListPreviewSchema = z.object({
  products: z.array(productFieldsSchema),
  problems: z.array(priceListProblemSchema),
  columns: z.array(z.object({ index: z.number(), header: z.string(), sample: z.string() })),
  nameColumn: z.number().nullable(),
  priceColumn: z.number().nullable(),
  sectionColumn: z.number().nullable(),
  sheetNames: z.array(z.string()).describe("The non-empty sheets; a CSV file is one sheet"),
  sheetIndex: z.number(),
});

export const productImportContracts = {
  previewProductImport: {
    summary: `Read a UTF-8 CSV or an xlsx price list of at most ${fileBytes} bytes and ${rowCount} rows, sent as the request body; saves nothing`,
    query: priceListOptionsSchema,
    response: priceListPreviewSchema,
  },
  importProducts: {
    summary: "Create products together, leaving out those that exist",
    body: z.object({ products: z.array(newProductSchema).max(rowCount) }),
    response: z.object({ createdCount: z.number() }),
  },
};

export type PriceListOptions = z.infer<typeof priceListOptionsSchema>;
export type PriceListProblem = z.infer<typeof priceListProblemSchema>;
export type PriceListPreview = z.infer<typeof priceListPreviewSchema>;
