// The one filter that the server applies to stored rows and a device to its own.
import { z } from 'zod';

import { addDays, getDayStart, type Day } from '../calendar';
import { daySchema, idSchema } from '../schemas';
import { HISTORIES, type HistoryFilter, type HistoryKind } from './kinds';

/** A filter whose days are converted to values of the kind's time field. */
export interface HistoryConditions<Kind extends HistoryKind = HistoryKind> {
  kind: Kind;
  /** Inclusive. */
  start?: string;
  /** Exclusive. */
  end?: string;
  equalities: { field: string; value: string }[];
}

export function createFilterSchema<Kind extends HistoryKind>(
  kind: Kind
): z.ZodType<HistoryFilter<Kind>> {
  return z
    .object({ ...HISTORIES[kind].filters, id: idSchema, from: daySchema, to: daySchema })
    .partial()
    .refine(({ from, to }) => !from || !to || from <= to, '"from" must not be after "to"')
    .transform((filter) => filter as HistoryFilter<Kind>);
}

export function toConditions<Kind extends HistoryKind>(
  kind: Kind,
  { from, to, ...fields }: HistoryFilter<Kind>,
  timeZone: string
): HistoryConditions<Kind> {
  const getStart = (day: Day): string =>
    HISTORIES[kind].timeType === 'day' ? day : getDayStart(day, timeZone);
  return {
    kind,
    start: from && getStart(from),
    end: to && getStart(addDays(to, 1)),
    equalities: Object.entries(fields).flatMap(([field, value]) =>
      typeof value === 'string' ? [{ field, value }] : []
    ),
  };
}

export function matchesConditions(
  row: object,
  { kind, start, end, equalities }: HistoryConditions
): boolean {
  const time: string = Reflect.get(row, HISTORIES[kind].timeField);
  return (
    (!start || time >= start) &&
    (!end || time < end) &&
    equalities.every(({ field, value }) => Reflect.get(row, field) === value)
  );
}

/** Returns the part of `conditions` that one index serves. */
export function getIndexedConditions(conditions: HistoryConditions): HistoryConditions {
  const { indexedFields = [] } = HISTORIES[conditions.kind];
  const equalities = indexedFields.flatMap((indexedField) =>
    conditions.equalities.filter(({ field }) => field === indexedField)
  );
  return { ...conditions, equalities: equalities.slice(0, 1) };
}
