// A parsed push, and where its records stand in the bakery's time and history.
import { toInstant, type Instant } from '@loafbook/core/calendar';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import { correctRecordTime } from '@loafbook/core/sync/clock';

import { INITIAL_POSITION, type BakeryHead, type LogPosition } from '../store/changeLog';
import { decodeCursor } from './cursor';
import type { IncomingRecord } from './incomingRecord';

/** One request. Times are epoch milliseconds; `sentAt` is by the device's clock. */
export interface Push {
  memberId: string;
  sentAt: number;
  receivedAt: number;
  records: IncomingRecord[];
  previousRecordId?: string;
  /** Set, to either value, only by a device that already knows of a restore. */
  atomic?: boolean;
}

/** An invalid cursor proves nothing about what the device knew, so it counts as the start. */
export function getSeenPosition(
  envelope: RecordEnvelope,
  head: BakeryHead
): LogPosition | undefined {
  if (!envelope.seen) return undefined;
  return decodeCursor(envelope.seen, head.epoch)?.position ?? INITIAL_POSITION;
}

export function getRecordTime(push: Push, envelope?: RecordEnvelope, seen?: LogPosition): Instant {
  const { sentAt, receivedAt } = push;
  if (!envelope) return toInstant(receivedAt);
  const seenAt = seen ? Date.parse(seen.committedAt) : 0;
  return correctRecordTime({ madeAt: Date.parse(envelope.at), sentAt, receivedAt, seenAt });
}
