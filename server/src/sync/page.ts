// What log pages and snapshot pages have in common.
import type { RowChange } from '@loafbook/core/books/tables';
import { redactChanges } from '@loafbook/core/books/visibility';
import type { Acknowledgement, PullChange } from '@loafbook/core/sync/protocol';

import type { MemberContext } from '../store/accountStore';
import type { RecordReceipt } from '../store/changeLog';
import type { Cursor } from './cursor';

export interface PageLimits {
  /** A page ends once its JSON passes this size, so that it can arrive over a slow connection. */
  targetBytes: number;
  /** A snapshot page consists of whole chunks, and each chunk is one read. */
  rowsPerChunk: number;
  acknowledgementsPerChunk: number;
}

export const DEFAULT_PAGE_LIMITS: PageLimits = {
  targetBytes: 256 * 1024,
  rowsPerChunk: 200,
  acknowledgementsPerChunk: 1000,
};

/** Core's rows omit `bakeryId`. The API includes it in the rows of these kinds. */
const KINDS_WITH_BAKERY_ID = new Set([
  'outlet',
  'member',
  'item',
  'recipe',
  'customer',
  'expense',
  'alert',
]);

export interface Page extends Omit<Cursor, 'viewHash'> {
  changes: PullChange[];
}

/** Every row passes through this function on its way to a device. */
export function toVisibleChanges(
  { member, bakery }: MemberContext,
  changes: readonly RowChange[]
): RowChange[] {
  return redactChanges(member, changes).map(({ kind, id, row }) => {
    const hasBakeryId = row !== null && KINDS_WITH_BAKERY_ID.has(kind);
    return { kind, id, row: hasBakeryId ? { ...row, bakeryId: bakery.id } : row } as RowChange;
  });
}

export function toAcknowledgement({ id, status }: RecordReceipt): Acknowledgement {
  return { kind: 'acknowledgement', id, row: { id, status } };
}
