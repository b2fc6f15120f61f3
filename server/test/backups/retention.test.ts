import { addDays } from "@fournil/domain";
import { expect, test } from "vitest";
import { listExpiredBackups } from "../../src/backups/retention";

/** Applies the retention rules after each of `timestamps`, as the server does. */
function listRetained(timestamps: string[]) {
  let backups: { createdAt: string }[] = [];
  for (const createdAt of timestamps) {
    backups.unshift({ createdAt });
    const expired = listExpiredBackups(backups);
    backups = backups.filter((backup) => !expired.includes(backup));
  }
  return backups.map(({ createdAt }) => createdAt);
}

function listDailyTimestamps(firstDay: string, dayCount: number) {
  return Array.from(
    { length: dayCount },
    (_, index) => `${addDays(firstDay, index)}T05:00:00.000Z`,
  );
}

test("daily backups are thinned to days, weeks, months and years", () => {
  const retained = listRetained(listDailyTimestamps("2025-01-01", 800));

  expect(retained.map((timestamp) => timestamp.slice(0, 10))).toEqual([
    ...["11", "10", "09", "08", "07", "06", "05", "03"].map((day) => `2027-03-${day}`),
    ...["02-28", "02-24", "02-17", "01-31"].map((day) => `2027-${day}`),
    ...["12-31", "11-30", "10-31", "09-30", "08-31"].map((day) => `2026-${day}`),
    ...["07-31", "06-30", "05-31", "04-30"].map((day) => `2026-${day}`),
    "2025-12-31",
  ]);
});

test("a jump of the clock by years expires nothing", () => {
  const timestamps = [...listDailyTimestamps("2027-03-01", 6), "2099-01-01T05:00:00.000Z"];

  expect(listRetained(timestamps)).toHaveLength(7);
});

test("many backups in one day do not expire those of earlier days", () => {
  const earlier = listDailyTimestamps("2027-03-01", 6);
  const sameDay = Array.from({ length: 40 }, (_, index) => `2027-03-07T05:${index + 10}:00.000Z`);

  expect(listRetained([...earlier, ...sameDay])).toEqual(
    [...earlier, ...sameDay.slice(-3)].reverse(),
  );
});
