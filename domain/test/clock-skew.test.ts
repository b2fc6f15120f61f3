import { expect, test } from "vitest";
import { findClockSkew } from "../src";

const MINUTE_MS = 60_000;

test.each([0, 5 * MINUTE_MS, -5 * MINUTE_MS])("an offset of %i ms is tolerated", (offsetMs) => {
  expect(findClockSkew(offsetMs)).toBeNull();
});

test.each([
  [5 * MINUTE_MS + 1, { direction: "ahead", unit: "minute", count: 5 }],
  [-90 * MINUTE_MS, { direction: "behind", unit: "minute", count: 90 }],
  [179 * MINUTE_MS, { direction: "ahead", unit: "hour", count: 3 }],
  [-3 * 24 * 60 * MINUTE_MS + 40, { direction: "behind", unit: "day", count: 3 }],
])("an offset of %i ms is reported as %o", (offsetMs, expected) => {
  expect(findClockSkew(offsetMs)).toEqual(expected);
});
