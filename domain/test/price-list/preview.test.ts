import { describe, expect, test } from "vitest";
import { getCurrencyNotation, PRICE_LIST_LIMITS, previewPriceList } from "../../src";
import type { PriceListCell, PriceListOptions, ProductFields } from "../../src";

const HEADER = ["nom", "prix", "rayon"];
const BAGUETTE_ROW = ["Baguette", "150", "boulangerie"];
const BAGUETTE = { name: "Baguette", section: "bakery", unitPrice: 150 } as const;

function previewTable(
  table: PriceListCell[][],
  options: PriceListOptions = {},
  existingProducts: ProductFields[] = [],
) {
  const rows = table.map((cells, index) => ({ rowNumber: index + 1, cells }));
  const notation = getCurrencyNotation("XAF");
  return previewPriceList(rows, options, { notation, existingProducts });
}

describe("headers", () => {
  test.each([
    ["Name", "unitPrice", "Section"],
    ["DÉSIGNATION", "P.U. (FCFA)", "Catégorie"],
    ["Nom de l’article", "Prix de vente en F CFA", "Rayon :"],
    ["product_name", "selling_price", "category"],
  ])("recognises %s, %s and %s", (...header) => {
    expect(previewTable([header, BAGUETTE_ROW]).products).toEqual([BAGUETTE]);
  });

  test("skips title rows above the header", () => {
    const preview = previewTable([["Tarif", "2027"], HEADER, BAGUETTE_ROW], { section: "bakery" });
    expect(preview).toMatchObject({ products: [BAGUETTE], problems: [] });
  });

  test("reads the selling price and not the purchase price", () => {
    const table = [
      ["Produit", "Prix d'achat", "Prix de vente"],
      ["Baguette", 90, 150],
    ];
    expect(previewTable(table, { section: "bakery" }).products).toEqual([BAGUETTE]);
  });

  test.each([
    ["unknown headers", ["Quoi", "Combien", "Où"]],
    ["two price headers", ["Nom", "Prix", "Tarif"]],
    ["a price header in another currency", ["Nom", "Prix (€)", "Rayon"]],
  ])("asks for the columns given %s", (_description, header) => {
    expect(previewTable([header, BAGUETTE_ROW])).toMatchObject({
      products: [],
      problems: [{ row: 1, code: "columns_unknown" }],
      columns: header.map((text, index) => ({ index, header: text, sample: BAGUETTE_ROW[index] })),
    });
  });

  test("keeps the first row of a file with no header", () => {
    const options = { nameColumn: 0, priceColumn: 1, sectionColumn: 2 };
    expect(previewTable([BAGUETTE_ROW], options).products).toEqual([BAGUETTE]);
  });

  test("does not read one column as both name and price", () => {
    expect(previewTable([HEADER, BAGUETTE_ROW], { nameColumn: 1 }).priceColumn).toBeNull();
  });
});

describe("rows", () => {
  test.each([
    ["name_missing", ["", "150", ""]],
    ["name_too_long", ["x".repeat(81), "150", ""]],
    ["name_invalid", ["G\ufffdteau", "150", ""]],
    ["total_row", ["TOTAL", "150", ""]],
    ["price_missing", ["Brioche"]],
    ["price_invalid", HEADER],
    ["extra_cells", ["Brioche", "3", "000", "boulangerie"]],
    ["extra_cells", ["Brioche", "3", "000"]],
    ["repeated_row", [" BAGUETTE ", "150.00", "Bakery"]],
  ])("reports %s for %j and keeps the valid row", (code, row) => {
    expect(previewTable([HEADER, BAGUETTE_ROW, row], { section: "bakery" })).toMatchObject({
      products: [BAGUETTE],
      problems: [{ row: 3, code }],
    });
  });

  test("reads mixed spellings of a price in one column", () => {
    const rows = ["3 000 FCFA", "3.000", "3000.00"].map((price) => [
      `Cake ${price}`,
      price,
      "pastry",
    ]);
    const { products } = previewTable([HEADER, ...rows]);
    expect(products.map(({ unitPrice }) => unitPrice)).toEqual([3000, 3000, 3000]);
  });

  test("does not read 450.000 as thousands in a column with three decimals", () => {
    const table = [HEADER, ["Cake", "3000.000", "pastry"], ["Flan", "450.000", "pastry"]];
    expect(previewTable(table).problems).toMatchObject([{ row: 3, code: "price_ambiguous" }]);
  });

  test("accepts one name at several prices", () => {
    const { products } = previewTable([HEADER, BAGUETTE_ROW, ["Baguette", "200", "bakery"]]);
    expect(products).toEqual([BAGUETTE, { ...BAGUETTE, unitPrice: 200 }]);
  });

  test("reports a product that the shop already has", () => {
    expect(previewTable([HEADER, BAGUETTE_ROW], {}, [BAGUETTE])).toMatchObject({
      products: [],
      problems: [{ row: 2, code: "product_exists" }],
    });
  });

  test("applies the default section only to rows that name neither section", () => {
    const table = [HEADER, BAGUETTE_ROW, ["Jus", "500", "boissons"]];
    const { products } = previewTable(table, { section: "pastry" });
    expect(products.map(({ section }) => section)).toEqual(["bakery", "pastry"]);
  });

  test("reports a row with no section when there is no default", () => {
    const { problems } = previewTable([HEADER, ["Jus", "500", "boissons"]]);
    expect(problems).toMatchObject([{ row: 2, code: "section_missing", value: "Jus" }]);
  });
});

describe("limits", () => {
  function createTable(rowCount: number) {
    return [HEADER, ...Array.from({ length: rowCount }, (_, index) => ["Pain", index, "bakery"])];
  }

  test("accepts the maximum row count", () => {
    expect(previewTable(createTable(PRICE_LIST_LIMITS.rowCount)).products).toHaveLength(5000);
  });

  test("refuses one row more than the maximum", () => {
    const table = createTable(PRICE_LIST_LIMITS.rowCount + 1);
    expect(() => previewTable(table)).toThrow("the limit is 5000");
  });

  test("refuses a header with no rows", () => {
    expect(() => previewTable([HEADER])).toThrow("no product rows");
  });
});
