// A snapshot pins the head, pages through the tables while they keep changing, and then hands over
// to the log at the pinned position. The replay corrects whatever changed between pages.
import { getLocalDay, HOUR_MS, toInstant, type Day, type Instant } from '@loafbook/core/calendar';
import type { PullChange } from '@loafbook/core/sync/protocol';
import type { Bakery } from '@loafbook/core/team/tables';

import type { MemberContext } from '../store/accountStore';
import type { BakeryReader } from '../store/bakeryStore';
import { isSamePosition, type LogPosition } from '../store/changeLog';
import { toAcknowledgement, type Page, type PageLimits } from './page';
import { listSnapshotScans, readScanChunk, type ScanProgress } from './snapshotScan';

export interface SnapshotProgress {
  /** The bakery's day at the first page. Retention counts back from it. */
  today: Day;
  scanIndex: number;
  scanProgress?: ScanProgress;
  /** The member's next record to acknowledge. */
  nextRecordId?: string;
}

interface Chunk {
  changes: PullChange[];
  /** Null once the snapshot is complete. */
  nextProgress: SnapshotProgress | null;
}

export function startSnapshot(
  bakery: Bakery,
  now: Instant,
  oldestQueuedId: string | undefined
): SnapshotProgress {
  // Just after midnight, a device's clock may still show the day before.
  const today = getLocalDay(toInstant(Date.parse(now) - HOUR_MS), bakery.timeZone);
  return { today, scanIndex: 0, nextRecordId: oldestQueuedId };
}

async function readAcknowledgementChunk(
  reader: BakeryReader,
  memberId: string,
  pin: LogPosition,
  progress: SnapshotProgress,
  limits: PageLimits
): Promise<Chunk> {
  if (!progress.nextRecordId) return { changes: [], nextProgress: null };
  const receipts = await reader.listReceipts({
    memberId,
    firstRecordId: progress.nextRecordId,
    lastSequence: pin.sequence,
    limit: limits.acknowledgementsPerChunk + 1,
  });
  const nextReceipt = receipts[limits.acknowledgementsPerChunk];
  return {
    changes: receipts.slice(0, limits.acknowledgementsPerChunk).map(toAcknowledgement),
    nextProgress: nextReceipt ? { ...progress, nextRecordId: nextReceipt.id } : null,
  };
}

/** Acknowledgements come after all rows, because each states that its rows have been sent. */
async function readChunk(
  reader: BakeryReader,
  context: MemberContext,
  pin: LogPosition,
  progress: SnapshotProgress,
  limits: PageLimits
): Promise<Chunk> {
  const scan = listSnapshotScans(progress.today)[progress.scanIndex];
  if (!scan) return readAcknowledgementChunk(reader, context.member.id, pin, progress, limits);

  const chunk = await readScanChunk(
    reader,
    context,
    scan,
    limits.rowsPerChunk,
    progress.scanProgress
  );
  const scanIndex = chunk.nextProgress ? progress.scanIndex : progress.scanIndex + 1;
  const nextProgress = { ...progress, scanIndex, scanProgress: chunk.nextProgress };
  return { changes: chunk.changes, nextProgress };
}

export async function readSnapshotPage(
  reader: BakeryReader,
  context: MemberContext,
  pin: LogPosition,
  initialProgress: SnapshotProgress,
  limits: PageLimits
): Promise<Page> {
  let changes: PullChange[] = [];
  let byteCount = 0;
  let progress: SnapshotProgress | null = initialProgress;
  while (progress && byteCount < limits.targetBytes) {
    const chunk = await readChunk(reader, context, pin, progress, limits);
    changes = changes.concat(chunk.changes);
    byteCount += JSON.stringify(chunk.changes).length;
    progress = chunk.nextProgress;
  }
  // If the head moved during the reads, the rows are inconsistent until the log is replayed.
  const more = progress !== null || !isSamePosition(pin, (await reader.getHead()).position);
  return { changes, position: pin, more, snapshot: progress };
}
