/** Adds up the values of each key, so that two ledgers can be compared in one assertion. */
export function sumByKey(entries: [key: string, value: number][]) {
  const sums: Record<string, number> = {};
  for (const [key, value] of entries) sums[key] = (sums[key] ?? 0) + value;
  return sums;
}
