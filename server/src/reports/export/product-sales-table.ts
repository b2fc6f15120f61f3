import { indexBy, type Section } from "@fournil/domain";
import { sumSalesByProduct, type ProductSales } from "../product-totals";
import type { ReportScope } from "../scope";
import type { Table } from "../xlsx/workbook-writer";
import { createExportTable, createProductColumns, type ExportContext } from "./export-table";

type SectionSales = ProductSales & { section: Section };

async function listSales(context: ExportContext, scope: ReportScope): Promise<SectionSales[]> {
  const items: SectionSales[] = [];
  for (const section of scope.sections) {
    const rows = await sumSalesByProduct(context.snapshot, { ...scope, sections: [section] });
    const salesByProduct = indexBy(rows, (row) => row.productId);
    for (const productId of context.productsById.keys()) {
      const sales = salesByProduct.get(productId);
      if (sales && (sales.sold !== 0 || sales.soldValue !== 0)) items.push({ ...sales, section });
    }
  }
  return items;
}

export function createProductSalesTable(context: ExportContext): Table {
  const { labels } = context;
  return createExportTable<SectionSales>(context, {
    sheet: "productSales",
    listItems: (scope) => listSales(context, scope),
    columns: [
      { label: "section", format: "text", getValue: ({ section }) => labels.sections[section] },
      ...createProductColumns(context),
      { label: "soldQty", format: "integer", getValue: ({ sold }) => sold },
      { label: "soldValue", format: "money", getValue: ({ soldValue }) => soldValue },
    ],
  });
}
