// Each driver's results across closed trips.
import { sumBy } from '../arithmetic';
import { groupBy } from '../collections';
import type { HistoryEntry } from '../history/entries';
import { calculateTripResult } from './tripResult';

export const DRIVER_MEASURES = [
  'tripCount',
  'acceptedUnits',
  'soldUnits',
  'returnedUnits',
  'shortUnits',
  'cashShort',
  'totalShort',
] as const;

export type DriverResult = { userId: string } & Record<(typeof DRIVER_MEASURES)[number], number>;

export function mergeDriverResults(results: readonly DriverResult[]): DriverResult[] {
  return [...groupBy(results, ({ userId }) => userId)].map(([userId, group]) => {
    const sums = DRIVER_MEASURES.map((measure) => [
      measure,
      sumBy(group, (result) => result[measure]),
    ]);
    return { userId, ...Object.fromEntries(sums) };
  });
}

export function sumDriverResults(entries: readonly HistoryEntry<'trip'>[]): DriverResult[] {
  const results = entries.flatMap(({ row, children }) => {
    const lines = children.tripLine;
    const shift = children.shift?.[0];
    if (row.status !== 'closed' || !lines || !shift) return [];
    return {
      ...calculateTripResult(lines, shift),
      userId: shift.userId,
      tripCount: 1,
      acceptedUnits: sumBy(lines, (line) => line.accepted),
      soldUnits: sumBy(lines, (line) => line.sold),
      returnedUnits: sumBy(lines, (line) => line.broughtBack),
    };
  });
  return mergeDriverResults(results);
}
