// How pushes are decided after the database has been restored from an older backup.
import type { RowKind } from '@loafbook/core/books/tables';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import type { BakeryTransaction } from '../store/bakeryStore';
import { isSamePosition, type LogPosition } from '../store/changeLog';

/** A late record that exceeds one of these posts a correction, such as a stock shortfall. */
const BALANCE_KINDS = new Set<RowKind>([
  'stockLevel',
  'tripLine',
  'customer',
  'customerOrder',
  'staffAccount',
]);

/**
 * A record that is sent again is late, except against a balance: another device's lost record may
 * yet raise it, and a correction would then count twice. An offline sale may exceed its stock anyway.
 */
export function isLateInAtomicPush({ type, offline }: RecordEnvelope, kind: RowKind): boolean {
  return !BALANCE_KINDS.has(kind) || (offline === true && type === 'sale.make');
}

/** Whether a restore removed `position` from the history. False if that part of the log is pruned. */
export async function isPositionLost(
  transaction: BakeryTransaction,
  position: LogPosition
): Promise<boolean> {
  const head = transaction.head.position;
  if (position.sequence >= head.sequence) return !isSamePosition(position, head);
  const [oldestEntry] = await transaction.readLog(0, position.sequence + 1, 1);
  if (!oldestEntry) return false;
  const [nextEntry] = await transaction.readLog(position.sequence, position.sequence + 1, 1);
  return !isSamePosition(position, nextEntry?.from);
}
