import { addDays, getShopTime, requireFound, type Product, type RangeQuery } from "@fournil/domain";
import type { Transaction } from "../../db/connection";
import { createReportScope, type ReportScope } from "../scope";
import type { Table } from "../xlsx/workbook-writer";
import { getSerialDate, type Cell, type Column, type Row } from "../xlsx/worksheet-xml";
import type { ExportLabels } from "./labels";

export const NAME_COLUMN_WIDTH = 24;

export type ExportContext = {
  snapshot: Transaction;
  query: RangeQuery;
  labels: ExportLabels;
  timeZone: string;
  currencyLabel: string;
  moneyDecimals: number;
  /** In shelf order. */
  productsById: Map<string, Product>;
  getStaffName: (userId: string | null) => string | null;
};

/** `getValue` gives money in the currency's smallest unit, and a time as a UTC timestamp. */
export type ExportColumn<Item> = Omit<Column, "header"> & {
  label: keyof ExportLabels["columns"];
  getValue: (item: Item) => Cell;
};

type TableDefinition<Item> = {
  sheet: keyof ExportLabels["sheets"];
  columns: ExportColumn<Item>[];
  listItems: (dayScope: ReportScope) => Promise<Item[]>;
};

function convertValue(context: ExportContext, format: Column["format"], value: Cell): Cell {
  if (value === null) return null;
  if (format === "money") return Number(value) / 10 ** context.moneyDecimals;
  if (format !== "time" && format !== "dateTime") return value;
  const { day, time } = getShopTime(value, context.timeZone);
  return getSerialDate(day, time);
}

/** A table that starts with a date column and is read a day at a time, which bounds its memory. */
export function createExportTable<Item>(
  context: ExportContext,
  { sheet, columns, listItems }: TableDefinition<Item>,
): Table {
  const { query, timeZone, labels, currencyLabel } = context;

  async function* readRowBatches(): AsyncGenerator<Row[]> {
    for (let day = query.from; day <= query.to; day = addDays(day, 1)) {
      const date = getSerialDate(day);
      const items = await listItems(createReportScope({ ...query, from: day, to: day }, timeZone));
      yield items.map((item) => [
        date,
        ...columns.map(({ format, getValue }) => convertValue(context, format, getValue(item))),
      ]);
    }
  }

  return {
    name: labels.sheets[sheet],
    columns: [
      { header: labels.columns.date, format: "date" },
      ...columns.map(({ label, format, width }) => ({
        header: labels.columns[label] + (format === "money" ? ` (${currencyLabel})` : ""),
        format,
        width,
      })),
    ],
    rowBatches: readRowBatches(),
  };
}

/** A product's name with its price, since several products can share a name. */
export function createProductColumns({
  productsById,
}: ExportContext): ExportColumn<{ productId: string }>[] {
  const getProduct = (id: string): Product => requireFound(productsById.get(id), `Product ${id}`);
  return [
    {
      label: "product",
      format: "text",
      width: NAME_COLUMN_WIDTH,
      getValue: ({ productId }) => getProduct(productId).name,
    },
    {
      label: "currentPrice",
      format: "money",
      getValue: ({ productId }) => getProduct(productId).unitPrice,
    },
  ];
}
