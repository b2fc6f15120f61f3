import { getShopTime, requireFound, type Product } from "@fournil/domain";
import type { Transaction } from "../../db/connection";
import type { ReportScope } from "../scope";
import type { Table } from "../xlsx/workbook-writer";
import { getSerialDate, type Cell, type Column, type Row } from "../xlsx/worksheet-xml";
import type { ExportLabels } from "./labels";

export const NAME_COLUMN_WIDTH = 24;

export type ExportContext = {
  snapshot: Transaction;
  days: { day: string; scope: ReportScope }[];
  labels: ExportLabels;
  timeZone: string;
  currencyLabel: string;
  moneyDecimals: number;
  /** In shelf order. */
  productsById: Map<string, Product>;
  getStaffName: (userId: string | null) => string | null;
};

/** `getValue` gives money in the currency's smallest unit, and a time as a serial date. */
export type ExportColumn<Item> = Omit<Column, "header"> & {
  label: keyof ExportLabels["columns"];
  getValue: (item: Item) => Cell;
};

type TableDefinition<Item> = {
  sheet: keyof ExportLabels["sheets"];
  columns: ExportColumn<Item>[];
  listItems: (dayScope: ReportScope) => Promise<Iterable<Item>>;
};

export function getShopSerialDate({ timeZone }: ExportContext, timestamp: string): number {
  const { day, time } = getShopTime(timestamp, timeZone);
  return getSerialDate(day, time);
}

/** A table that starts with a date column and is read a day at a time, which bounds its memory. */
export function createExportTable<Item>(
  context: ExportContext,
  { sheet, columns, listItems }: TableDefinition<Item>,
): Table {
  const { labels, currencyLabel, moneyDecimals } = context;

  function* generateRows(date: number, items: Iterable<Item>): Generator<Row> {
    for (const item of items) {
      const cells = columns.map(({ format, getValue }) => {
        const value = getValue(item);
        return format === "money" && typeof value === "number"
          ? value / 10 ** moneyDecimals
          : value;
      });
      yield [date, ...cells];
    }
  }

  async function* readRowBatches(): AsyncGenerator<Iterable<Row>> {
    for (const { day, scope } of context.days) {
      yield generateRows(getSerialDate(day), await listItems(scope));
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
