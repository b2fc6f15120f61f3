import { expect, test } from "vitest";

import { getPeriodRange, parsePeriod } from "@/components/reports/filters/period";

const TODAY = "2027-03-02";

test.each([
  [{ kind: "yesterday" }, "2027-03-01", "2027-03-01"],
  [{ kind: "week" }, "2027-02-24", TODAY],
  [{ kind: "month", month: "2027-02" }, "2027-02-01", "2027-02-28"],
  [{ kind: "month", month: "2027-03" }, "2027-03-01", TODAY],
] as const)("getPeriodRange resolves %o", (period, from, to) => {
  expect(getPeriodRange(period, TODAY)).toEqual({ from, to });
});

test("parsePeriod recognizes a relative period", () => {
  expect(parsePeriod({ from: "2027-02-24", to: TODAY }, TODAY)).toEqual({ kind: "week" });
});

test.each([undefined, "soon", "2027-02-30", "2027-03-03"])(
  "parsePeriod rejects from=%s",
  (from) => {
    expect(parsePeriod({ from, to: TODAY }, TODAY)).toBeNull();
  },
);
