// Sums of totals over a range of days. Every report is built from these, on devices and the server.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Row } from '../books/tables';
import { addDays, isDayInRange, type Day, type DayRange } from '../calendar';
import { groupByFields } from '../collections';
import { splitDayRange, type SplitDayRange } from '../dayRanges';
import { financeTables, TOTAL_MEASURES, type Measures, type TotalKind } from './tables';

/** The fields that each kind of total can be grouped by. */
export const TOTAL_DIMENSIONS = {
  dailyTotal: ['day', 'outletId'],
  hourlyTotal: ['day', 'outletId', 'hour'],
  productTotal: ['day', 'outletId', 'itemId'],
  stockTotal: ['day', 'outletId', 'itemId'],
  sellerTotal: ['day', 'outletId', 'userId', 'mode'],
  lossTotal: ['day', 'outletId', 'userId', 'cause'],
  expenseTotal: ['day', 'outletId', 'category'],
  supplierTotal: ['day', 'outletId', 'supplier'],
  debtTotal: ['day', 'outletId', 'entryKind'],
} as const satisfies { [Kind in TotalKind]: readonly (keyof Row<Kind>)[] };

export type Dimension<Kind extends TotalKind> = (typeof TOTAL_DIMENSIONS)[Kind][number] &
  keyof Row<Kind>;

export interface TotalsScope extends DayRange {
  /** Without it, the whole bakery. */
  outletId?: string;
}

export interface TotalsQuery<
  Kind extends TotalKind = TotalKind,
  Field extends Dimension<Kind> = Dimension<Kind>,
> extends TotalsScope {
  kind: Kind;
  /** With no fields, the result is one sum, or none if no total matches. */
  groupFields: readonly Field[];
}

export type TotalSum<Kind extends TotalKind, Field extends Dimension<Kind>> = Measures<Kind> &
  Pick<Row<Kind>, Field>;

/** Adds up the totals, or earlier sums, that agree on every group field. The order is undefined. */
export function mergeTotalSums<Kind extends TotalKind, Field extends Dimension<Kind>>(
  { kind, groupFields }: Pick<TotalsQuery<Kind, Field>, 'kind' | 'groupFields'>,
  sums: readonly TotalSum<Kind, Field>[]
): TotalSum<Kind, Field>[] {
  const measures: readonly (keyof Measures<Kind>)[] = TOTAL_MEASURES[kind];
  return groupByFields(sums, groupFields).map((group) =>
    Object.fromEntries([
      ...groupFields.map((field) => [field, group[0][field]]),
      ...measures.map((measure) => [measure, sumBy(group, (sum) => sum[measure])]),
    ])
  );
}

export function sumTotals<Kind extends TotalKind, Field extends Dimension<Kind>>(
  books: Books,
  query: TotalsQuery<Kind, Field>
): TotalSum<Kind, Field>[] {
  const totals: Row<TotalKind>[] = books.listRows(query.kind);
  const matchingTotals = totals.filter(
    ({ day, outletId }) =>
      isDayInRange(day, query) && (!query.outletId || outletId === query.outletId)
  );
  return mergeTotalSums(query, matchingTotals as unknown as TotalSum<Kind, Field>[]);
}

/** Splits `range` into the days whose totals a device holds whole, and the earlier days. */
export function splitAtRetention(kind: TotalKind, range: DayRange, today: Day): SplitDayRange {
  return splitDayRange(range, addDays(today, -financeTables[kind].retention.days));
}
