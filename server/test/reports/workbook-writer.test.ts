import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { WorkbookWriter } from "../../src/reports/xlsx/workbook-writer";
import { parseWorkbook } from "./readers";

const COLUMNS = [{ header: "Value", format: "general" as const }];

test("continues a table on another sheet past the row limit", async () => {
  const { signal } = new AbortController();
  const writer = new WorkbookWriter({ moneyDecimals: 0, signal, maxRowCount: 3 });
  async function* generateBatches() {
    yield [[1], [2], [3]];
    yield [[4], [5], [6]];
  }
  const bytes = buffer(writer.output);

  await writer.writeTable({ name: "Lines", columns: COLUMNS, rowBatches: generateBatches() });
  writer.endWorkbook();

  expect(await parseWorkbook(await bytes)).toEqual({
    Lines: [{ Value: 1 }, { Value: 2 }],
    "Lines (2)": [{ Value: 3 }, { Value: 4 }],
    "Lines (3)": [{ Value: 5 }, { Value: 6 }],
  });
});

test("stops taking rows while its output is not read", async () => {
  const controller = new AbortController();
  const writer = new WorkbookWriter({ moneyDecimals: 0, signal: controller.signal });
  let batchCount = 0;
  async function* generateBatches() {
    for (; batchCount < 100; batchCount++) yield [[randomBytes(100_000).toString("base64")]];
  }

  const writing = writer.writeTable({
    name: "Lines",
    columns: COLUMNS,
    rowBatches: generateBatches(),
  });
  await setTimeout(200);
  controller.abort();

  await expect(writing).rejects.toMatchObject({ name: "AbortError" });
  expect(batchCount).toBeLessThan(10);
});
