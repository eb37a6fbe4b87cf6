// The order of a history, and the cursors that name a position in it.
import { z } from 'zod';

import { sortBy } from '../collections';
import { daySchema, idSchema } from '../schemas';
import { HISTORIES, type HistoryKind } from './kinds';

/** A row's values of `listOrderFields`. */
export type HistoryKey = (string | number)[];

const CURSOR_SEPARATOR = '_';
const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const TIME_SCHEMAS = {
  day: daySchema,
  // PostgreSQL has no year 0.
  instant: z.iso.datetime({ precision: 3 }).refine((time) => time >= '0001', 'Year must not be 0'),
};

export function listOrderFields(kind: HistoryKind): string[] {
  const { timeField, tieBreakers = [] } = HISTORIES[kind];
  return [timeField, ...tieBreakers, 'id'];
}

export function sortNewestFirst<Entry extends { row: object }>(
  kind: HistoryKind,
  entries: readonly Entry[]
): Entry[] {
  const keySelectors = listOrderFields(kind).map(
    (field) => (entry: Entry) => Reflect.get(entry.row, field)
  );
  return sortBy(entries, ...keySelectors).reverse();
}

/** Returns the cursor that continues with the rows older than `row`. */
export function getCursorAfter(kind: HistoryKind, row: object): string {
  return listOrderFields(kind)
    .map((field) => Reflect.get(row, field))
    .join(CURSOR_SEPARATOR);
}

/** Returns the cursor that starts with the rows at `time`. */
export function getCursorAt(kind: HistoryKind, time: string): string {
  const { tieBreakers = [] } = HISTORIES[kind];
  return [time, ...tieBreakers.map(() => Number.MAX_SAFE_INTEGER), MAX_ID].join(CURSOR_SEPARATOR);
}

export function getCursorTime(cursor: string): string {
  return cursor.slice(0, cursor.indexOf(CURSOR_SEPARATOR));
}

export function createCursorSchema(kind: HistoryKind): z.ZodType<HistoryKey> {
  const { timeType, tieBreakers = [] } = HISTORIES[kind];
  const integerSchemas = tieBreakers.map(() => z.coerce.number().int());
  const keySchema: z.ZodType<HistoryKey> = z.tuple([
    TIME_SCHEMAS[timeType],
    ...integerSchemas,
    idSchema,
  ]);
  return z.preprocess((cursor) => String(cursor).split(CURSOR_SEPARATOR), keySchema);
}
