import { expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { readXlsxSheets } from "../../src/product-import/xlsx";

test("keeps numeric cells as numbers and row numbers across empty rows", async () => {
  const bytes = await writeXlsxFile([["nom", "prix"], [], ["Flan", 1.125]]).toBuffer();
  const [sheet] = await readXlsxSheets(bytes);
  expect(sheet.rows).toEqual([
    { rowNumber: 1, cells: ["nom", "prix"] },
    { rowNumber: 3, cells: ["Flan", 1.125] },
  ]);
});

test("refuses a small file that decompresses beyond the limit", async () => {
  const rows = Array.from({ length: 600 }, (_, index) => [`${index}${"a".repeat(30_000)}`]);
  const bytes = await writeXlsxFile(rows).toBuffer();
  await expect(readXlsxSheets(bytes)).rejects.toThrow("decompresses to more than");
});

test("refuses a sparse sheet that spans too many cells", async () => {
  const emptyRows = Array.from({ length: 3000 }, () => []);
  const rows = [["nom"], ...emptyRows, [...Array(2000).fill(null), "x"]];
  const bytes = await writeXlsxFile(rows).toBuffer();
  await expect(readXlsxSheets(bytes)).rejects.toThrow(/spans \d+ cells/);
});

test("refuses a truncated workbook", async () => {
  const bytes = await writeXlsxFile([["nom", "prix"]]).toBuffer();
  await expect(readXlsxSheets(bytes.subarray(0, 500))).rejects.toMatchObject({
    code: "invalid",
    details: { field: "format" },
  });
});
