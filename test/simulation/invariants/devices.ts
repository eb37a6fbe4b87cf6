import assert from 'node:assert/strict';

import { requireRow, type Books } from '@loafbook/core/books/books';
import type { RecentWindow } from '@loafbook/core/books/tableDefinition';
import { ROW_KINDS, TABLES, type RowKind } from '@loafbook/core/books/tables';
import { redactRow } from '@loafbook/core/books/visibility';
import { addDays, getLocalDay, toInstant, type Day } from '@loafbook/core/calendar';

import type { SimulatedBakery } from '../simulatedBakery';

/** No simulation reaches a table's `maxRows`. The margin of a day covers any time zone. */
function isWithinWindow(row: object, { field, days }: RecentWindow, today: Day) {
  const value = Reflect.get(row, field);
  return value === null || value >= addDays(today, 1 - days);
}

function isWithinRetention(books: Books, kind: RowKind, row: object, today: Day): boolean {
  const { retention } = TABLES[kind];
  if (retention.type === 'none') return false;
  if (retention.type === 'all') return true;
  if (retention.type === 'recent') return isWithinWindow(row, retention, today);
  const parentId = Reflect.get(row, retention.parentIdField);
  if (parentId === null)
    return !retention.withoutParent || isWithinWindow(row, retention.withoutParent, today);
  return books.getRow(retention.parentKind as RowKind, parentId) !== undefined;
}

/** The API adds `bakeryId` to some rows, and JSON drops undefined fields and the sign of zero. */
function normalizeRow(row: object | null | undefined) {
  return row ? JSON.stringify({ ...row, bakeryId: undefined }) : 'null';
}

/** Each device holds the rows and fields that its member may see. It may lack expired rows. */
export function checkDevicesMatchServer({ devices, stored, runtime }: SimulatedBakery) {
  const today = getLocalDay(toInstant(runtime.scheduler.now()), 'UTC');
  for (const device of devices) {
    const { deviceId, memberId } = device.identity;
    const books = device.getView()?.books;
    assert.ok(books, `${deviceId} has no snapshot`);
    const viewer = requireRow(stored.books, 'member', memberId);

    for (const kind of ROW_KINDS) {
      for (const { id } of books.listRows(kind)) {
        assert.ok(stored.books.getRow(kind, id), `Only ${deviceId} has ${kind} ${id}`);
      }
      for (const row of stored.books.listRows(kind)) {
        const deviceRow = books.getRow(kind, row.id);
        const actual = normalizeRow(deviceRow);
        const expected = normalizeRow(redactRow(viewer, kind, row));
        if (actual !== expected && (deviceRow || isWithinRetention(books, kind, row, today))) {
          assert.fail(`${deviceId} (${viewer.role}) has ${kind} ${actual}, expected ${expected}`);
        }
      }
    }
  }
}
