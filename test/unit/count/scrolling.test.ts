import { expect, it } from "vitest";
import { getRevealOffset } from "@/services/count/scrolling";

const ROW_HEIGHT = 60;

it.each([
  ["keeps the offset for a row in the middle", 4, { offset: 120, height: 300 }, 120],
  ["scrolls down to show the following row too", 6, { offset: 120, height: 300 }, 180],
  ["scrolls up to show the preceding row too", 2, { offset: 600, height: 300 }, 60],
  ["stops at the top", 0, { offset: 600, height: 300 }, 0],
  ["centres the row when its neighbours do not fit", 5, { offset: 0, height: 100 }, 280],
])("%s", (_name, index, viewport, expectedOffset) => {
  expect(getRevealOffset(index, ROW_HEIGHT, viewport)).toBe(expectedOffset);
});
