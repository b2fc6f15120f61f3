export function sumBy<T>(items: Iterable<T>, getValue: (item: T) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

export function groupBy<T, K>(items: Iterable<T>, getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy<T, K>(items: Iterable<T>, getKey: (item: T) => K): Map<K, T> {
  const index = new Map<K, T>();
  for (const item of items) index.set(getKey(item), item);
  return index;
}

export function listUnique<T>(items: Iterable<T>): T[] {
  return [...new Set(items)];
}

/** Orders by code unit, which for the ISO 8601 UTC timestamps of records is chronological. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
