import { getCurrencyNotation, previewPriceList, type PriceListOptions } from "@fournil/domain";
import { expect, test } from "vitest";
import { readCsvRows } from "../../src/product-import/csv";

const notation = getCurrencyNotation("XAF");
const EXPECTED_PRODUCTS = [
  { name: "Éclair, café", section: "pastry", unitPrice: 600 },
  { name: "Fraisier", section: "pastry", unitPrice: 8500 },
];

function previewCsv(content: string | Buffer, options: PriceListOptions = {}) {
  const rows = readCsvRows(Buffer.from(content), notation);
  const context = { notation, existingProducts: [] };
  return previewPriceList(rows, { section: "pastry", ...options }, context);
}

test.each([
  ["commas", 'nom,prix\n"Éclair, café",600\nFraisier,"8,500"\n'],
  ["semicolons and decimal commas", "nom;prix\nÉclair, café;600,00\nFraisier;8500,00"],
  ["tabs", "nom\tprix\nÉclair, café\t600\nFraisier\t8 500"],
  ["a byte order mark", '\ufeff"nom";"prix"\nÉclair, café;600\nFraisier;8500'],
  ["mixed line endings", "nom;prix\r\nÉclair, café;600\rFraisier;8500\n"],
  ["a separator declaration", "sep=;\nnom;prix\nÉclair, café;600\nFraisier;8500"],
  ["titles", "Tarif, mars\nAkwa, Douala\n\nnom;prix\nÉclair, café;600\nFraisier;8500,0"],
  ["empty rows and columns", ";;\n;nom;prix;\n;Éclair, café;600;\n;;\n\n;Fraisier;8500;\n;;"],
])("reads a file with %s", (_description, text) => {
  expect(previewCsv(text)).toMatchObject({ products: EXPECTED_PRODUCTS, problems: [] });
});

test("splits a file with no header on semicolons and not on its decimal commas", () => {
  const text = "Éclair, café;600,00\nFraisier;8500,00";
  expect(previewCsv(text, { nameColumn: 0, priceColumn: 1 }).products).toEqual(EXPECTED_PRODUCTS);
});

test("numbers a problem's row as a spreadsheet does", () => {
  const { problems } = previewCsv('Tarif\n\nnom,prix\n"Pain\nde mie",900\n\nFraisier,cher');
  expect(problems).toMatchObject([{ row: 6, code: "price_invalid", value: "cher" }]);
});

test("reports the row of an unmatched quotation mark", () => {
  const { problems } = previewCsv('nom,prix\nFlan,300\n"Fraisier,8500\nTarte,900');
  expect(problems).toMatchObject([{ row: 3, code: "unmatched_quote" }]);
});

test("says how to save a file that is not UTF-8", () => {
  const bytes = Buffer.from("nom,prix\nÉclair,600", "latin1");
  expect(() => previewCsv(bytes)).toThrow('save it as "CSV UTF-8"');
});

test("stops parsing a file with too many rows", () => {
  expect(() => previewCsv("a\n".repeat(100_000))).toThrow("over 70000 rows");
});
