// The opaque cursor of GET /sync. It is signed with the bakery's epoch, so one that is corrupt, or
// from another bakery or database, fails to decode.
import { createHmac } from 'node:crypto';

import { ROW_KINDS } from '@loafbook/core/books/tables';
import type { Member } from '@loafbook/core/team/tables';

import { hashText } from '../hashText';
import type { LogPosition } from '../store/changeLog';
import type { SnapshotProgress } from './snapshot';

const SIGNATURE_LENGTH = 16;
const VIEW_HASH_LENGTH = 8;

export interface Cursor {
  viewHash: string;
  /** During a snapshot, the head at its first page. */
  position: LogPosition;
  /** Whether the response that carried the cursor announced another page. */
  more: boolean;
  snapshot: SnapshotProgress | null;
}

/** Every record carries a cursor, so the encoding omits field names. */
type CursorTuple = [string, number, string, boolean, SnapshotProgress | null];

/** Hashes what decides which rows a device holds. When it changes, the device needs a snapshot. */
export function calculateViewHash({ id, role, outletId }: Member): string {
  return hashText([id, role, outletId, ...ROW_KINDS].join()).slice(0, VIEW_HASH_LENGTH);
}

function signPayload(payload: string, epoch: string): string {
  return createHmac('sha256', epoch).update(payload).digest('base64url').slice(0, SIGNATURE_LENGTH);
}

export function encodeCursor(cursor: Cursor, epoch: string): string {
  const { viewHash, position, more, snapshot } = cursor;
  const tuple: CursorTuple = [viewHash, position.sequence, position.committedAt, more, snapshot];
  const payload = Buffer.from(JSON.stringify(tuple)).toString('base64url');
  return signPayload(payload, epoch) + payload;
}

export function decodeCursor(text: string, epoch: string): Cursor | undefined {
  const payload = text.slice(SIGNATURE_LENGTH);
  if (!text.startsWith(signPayload(payload, epoch))) return undefined;
  const tuple: CursorTuple = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const [viewHash, sequence, committedAt, more, snapshot] = tuple;
  return { viewHash, position: { sequence, committedAt }, more, snapshot };
}
