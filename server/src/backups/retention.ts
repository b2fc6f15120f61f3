import { groupBy, MILLISECONDS_PER_DAY } from "@fournil/domain";

const MILLISECONDS_PER_WEEK = 7 * MILLISECONDS_PER_DAY;

type RetentionRule = { periodCount: number; getPeriod: (createdAt: string) => string | number };

/**
 * Each rule retains the newest backup of each of the latest `periodCount` periods that have one.
 * No rule reads the current time, so a wrong clock or a long shutdown cannot expire every backup.
 */
const RETENTION_RULES: RetentionRule[] = [
  { periodCount: 3, getPeriod: (createdAt) => createdAt },
  { periodCount: 7, getPeriod: (createdAt) => createdAt.slice(0, "YYYY-MM-DD".length) },
  {
    periodCount: 5,
    getPeriod: (createdAt) => Math.floor(Date.parse(createdAt) / MILLISECONDS_PER_WEEK),
  },
  { periodCount: 12, getPeriod: (createdAt) => createdAt.slice(0, "YYYY-MM".length) },
  { periodCount: 10, getPeriod: (createdAt) => createdAt.slice(0, "YYYY".length) },
];

/** The backups that no rule retains. `backups` must be sorted newest first. */
export function listExpiredBackups<Item extends { createdAt: string }>(backups: Item[]): Item[] {
  const retained = RETENTION_RULES.flatMap(({ periodCount, getPeriod }) => {
    const periods = [...groupBy(backups, ({ createdAt }) => getPeriod(createdAt)).values()];
    return periods.slice(0, periodCount).map(([newest]) => newest);
  });
  return backups.filter((backup) => !retained.includes(backup));
}
