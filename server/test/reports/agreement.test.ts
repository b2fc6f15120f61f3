import {
  mergeProductTotals,
  mergeTraceSummaries,
  splitRange,
  sumBy,
  TRACE_TERMS,
} from "@fournil/domain";
import { expect } from "vitest";
import { test } from "../support/fixtures";
import { readExport, readTracePages } from "./readers";
import { DAYS, recordThreeDays } from "./scenario";

const RANGES = DAYS.flatMap((from, index) => DAYS.slice(index).map((to) => ({ from, to })));

function sumField(rows: Record<string, any>[], field: string) {
  return sumBy(rows, (row) => row[field] ?? 0);
}

test.beforeEach(({ shop, staff, clock }) => recordThreeDays(shop, staff, clock));

test("the dashboard, the trace, the statements and the export agree to the franc", async ({
  app,
  shop,
  staff,
}) => {
  const query = { from: DAYS[0], to: DAYS[2] };
  const expectedTotals = {
    received: 712,
    returned: 20,
    sold: 670,
    remaining: 29,
    soldValue: 113_500,
  };
  const expectedMoney = { soldValue: 113_500, shortfall: 950, excused: 150, surplus: 200 };

  const dashboard = await shop.call(staff.owner, "getDashboard", { query });
  expect(dashboard.totals).toEqual(expectedTotals);
  expect(dashboard.returnedByReason).toEqual({ unsold: 12, damaged: 5, expired: 3 });
  expect(dashboard.days.map((day) => day.soldValue)).toEqual([0, 0, 0, 0, 61_800, 46_450, 5_250]);

  const traces = await Promise.all(
    shop.products.map(({ id }) =>
      shop.call(staff.owner, "getTraceSummary", { query: { ...query, productId: id } }),
    ),
  );
  expect({
    received: sumField(traces, "received"),
    returned: sumField(traces, "returned"),
    sold: sumField(traces, "sold"),
    remaining: sumField(traces, "closing"),
    soldValue: sumField(traces, "soldValue"),
  }).toEqual(expectedTotals);

  for (const seller of dashboard.sellers) {
    const statement = await shop.call(staff.owner, "getStatement", {
      query: { sellerId: seller.sellerId, month: "2027-03" },
    });
    expect(seller).toMatchObject(statement.totals);
  }
  for (const [field, expected] of Object.entries(expectedMoney)) {
    expect(sumField(dashboard.sellers, field), field).toBe(expected);
  }

  const workbook = await readExport(app, staff.owner, query);
  for (const rows of [workbook["Sessions"], workbook["Daily sales"]]) {
    expect({
      soldValue: sumField(rows, "Sold value (FCFA)"),
      shortfall: sumField(rows, "Shortfall (FCFA)"),
      excused: sumField(rows, "Excused (FCFA)"),
      surplus: sumField(rows, "Surplus (FCFA)"),
    }).toEqual(expectedMoney);
  }
});

test("the export's movements and product sales match the dashboard for every range", async ({
  app,
  shop,
  staff,
}) => {
  for (const query of [...RANGES, { ...RANGES[2], section: "pastry" as const }]) {
    const { totals } = await shop.call(staff.owner, "getDashboard", { query });
    const workbook = await readExport(app, staff.owner, query);
    expect(totals, JSON.stringify(query)).toMatchObject({
      received: sumField(workbook["Movements"], "Received"),
      returned: sumField(workbook["Movements"], "Returned"),
      sold: sumField(workbook["Daily sales by product"], "Units sold"),
      soldValue: sumField(workbook["Daily sales by product"], "Sold value (FCFA)"),
    });
  }
});

test("the product totals add up to the dashboard for every range", async ({ shop, staff }) => {
  for (const query of [...RANGES, { ...RANGES[2], section: "pastry" as const }]) {
    const { totals } = await shop.call(staff.owner, "getDashboard", { query });
    const { items } = await shop.call(staff.owner, "listProductTotals", { query });
    for (const [field, expected] of Object.entries(totals)) {
      expect(sumField(items, field), `${field} of ${JSON.stringify(query)}`).toBe(expected);
    }
  }
});

test("the trace's summary and entries both lead from opening to closing for every range", async ({
  shop,
  staff,
}) => {
  for (const range of RANGES) {
    const query = { ...range, productId: shop.getProductId("Baguette") };
    const summary = await shop.call(staff.owner, "getTraceSummary", { query });
    const entries = (await readTracePages(shop, query)).flat();
    const closingQuantities = [
      summary.opening + sumBy(TRACE_TERMS, ({ name, sign }) => sign * summary[name]),
      summary.opening + sumField(entries, "change"),
      entries.at(-1).balance,
    ];
    expect(closingQuantities, JSON.stringify(range)).toEqual(Array(3).fill(summary.closing));
  }
});

test("the merged parts of a split range equal the whole range", async ({ shop, staff }) => {
  const wholeQuery = { from: DAYS[0], to: DAYS[2], productId: shop.getProductId("Baguette") };
  const readFigures = async (query: typeof wholeQuery) => ({
    summary: await shop.call(staff.owner, "getTraceSummary", { query }),
    totals: (await shop.call(staff.owner, "listProductTotals", { query })).items,
  });
  const whole = await readFigures(wholeQuery);

  for (const maxDayCount of [1, 2]) {
    const parts = await Promise.all(splitRange(wholeQuery, maxDayCount).map(readFigures));
    expect(parts.map((part) => part.summary).reduce(mergeTraceSummaries)).toEqual(whole.summary);
    expect(new Set(mergeProductTotals(parts.map((part) => part.totals)))).toEqual(
      new Set(whole.totals),
    );
  }
});

test("the export gives a gap's receipt to the next seller and its return to nobody", async ({
  app,
  shop,
  staff,
}) => {
  const workbook = await readExport(app, staff.owner, { from: DAYS[1], to: DAYS[1] });
  const rows = workbook["Movements"].map((row) => [row.Received, row.Returned, row.Salesperson]);
  expect(rows).toEqual([
    [50, null, "Brice"],
    [null, 12, null],
    [292, null, "Aïcha"],
  ]);
});
