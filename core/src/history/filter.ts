// The one filter that the server applies to stored rows and a device to its own.
import { z } from 'zod';

import { addDays, getDayStart, getLocalHour, type Day } from '../calendar';
import { daySchema, idSchema } from '../schemas';
import { HISTORIES, type HistoryFilter, type HistoryKind } from './kinds';

/** A filter whose days are converted to values of the kind's time field. */
export interface HistoryConditions<Kind extends HistoryKind = HistoryKind> {
  kind: Kind;
  /** Inclusive. */
  start?: string;
  /** Exclusive. */
  end?: string;
  /** Matches one hour of every day. No index serves it. */
  localHour?: { hour: number; timeZone: string };
  equalities: { field: string; value: string }[];
}

const hourSchema = z.coerce.number().int().min(0).max(23);

export function createFilterSchema<Kind extends HistoryKind>(
  kind: Kind
): z.ZodType<HistoryFilter<Kind>> {
  const { filters, timeType } = HISTORIES[kind];
  const hourFilter = timeType === 'instant' ? { hour: hourSchema } : {};
  return z
    .object({ ...filters, ...hourFilter, id: idSchema, from: daySchema, to: daySchema })
    .partial()
    .refine(({ from, to }) => !from || !to || from <= to, '"from" must not be after "to"')
    .transform((filter) => filter as HistoryFilter<Kind>);
}

export function toConditions<Kind extends HistoryKind>(
  kind: Kind,
  { from, to, hour, ...fields }: HistoryFilter<Kind>,
  timeZone: string
): HistoryConditions<Kind> {
  const getStart = (day: Day): string =>
    HISTORIES[kind].timeType === 'day' ? day : getDayStart(day, timeZone);
  return {
    kind,
    start: from && getStart(from),
    end: to && getStart(addDays(to, 1)),
    localHour: hour === undefined ? undefined : { hour, timeZone },
    equalities: Object.entries(fields).flatMap(([field, value]) =>
      typeof value === 'string' ? [{ field, value }] : []
    ),
  };
}

export function matchesConditions(
  row: object,
  { kind, start, end, localHour, equalities }: HistoryConditions
): boolean {
  const time: string = Reflect.get(row, HISTORIES[kind].timeField);
  return (
    (!start || time >= start) &&
    (!end || time < end) &&
    (!localHour || getLocalHour(time, localHour.timeZone) === localHour.hour) &&
    equalities.every(({ field, value }) => Reflect.get(row, field) === value)
  );
}

/** Returns the part of `conditions` that one index serves. */
export function getIndexedConditions(conditions: HistoryConditions): HistoryConditions {
  const { indexedFields = [] } = HISTORIES[conditions.kind];
  const equalities = indexedFields.flatMap((indexedField) =>
    conditions.equalities.filter(({ field }) => field === indexedField)
  );
  return { ...conditions, localHour: undefined, equalities: equalities.slice(0, 1) };
}
