// Review's list: a record's rejection and flags, merged into one entry.
import type { Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import { isRecordType, RECORD_DEFINITIONS } from '../records/registry';
import { listPendingGroups } from '../stock/differences';
import type { Member } from '../team/tables';
import { isHeld } from './heldRecords';
import { canSettleFlags } from './settleFlags';
import type { Rejection, ReviewFlag, ReviewRow } from './tables';

export type ReviewStatus =
  'refused' | 'held' | 'overridden' | 'flagged' | 'accepted' | 'dismissed' | 'checked';

/** Its `id` is the record's. It is settled once its rejection and all its flags are. */
export interface ReviewEntry extends ReviewRow {
  status: ReviewStatus;
  dataJson: string | null;
  rejection: Rejection | undefined;
  flags: ReviewFlag[];
}

/** One member's unsettled rejections, in arrival order. */
export interface HeldGroup {
  userId: string;
  held: Rejection[];
  /** Also includes the records that were refused for another reason. */
  rejections: Rejection[];
}

export function isOpen(row: ReviewRow): boolean {
  return row.settledAt === null;
}

function getStatus(rejection: Rejection | undefined, flags: ReviewFlag[]): ReviewStatus {
  if (rejection && isOpen(rejection)) return isHeld(rejection) ? 'held' : 'refused';
  if (!flags.some(isOpen)) return rejection?.outcome ?? 'checked';
  return flags.some((flag) => flag.reason.code === 'override') ? 'overridden' : 'flagged';
}

export function findReviewEntry(books: Books, recordId: string): ReviewEntry | undefined {
  const rejection = books.getRow('rejection', recordId);
  const flags = books.findRows('reviewFlag', 'recordId', recordId);
  const rows = rejection ? [rejection, ...flags] : flags;
  const decidingRow = rows.find(isOpen) ?? sortBy(rows, (row) => row.settledAt).at(-1);
  if (!decidingRow) return undefined;

  const { recordType, userId, createdAt, settledAt, settledBy } = decidingRow;
  return {
    id: recordId,
    recordType,
    userId,
    createdAt,
    settledAt,
    settledBy,
    status: getStatus(rejection, flags),
    dataJson: rows.find((row) => row.dataJson !== null)?.dataJson ?? null,
    rejection,
    flags: sortBy(
      flags,
      (flag) => flag.reason.code,
      (flag) => flag.id
    ),
  };
}

export function canSettleEntry(member: Member, { rejection, flags }: ReviewEntry): boolean {
  return (rejection !== undefined && isOpen(rejection)) || canSettleFlags(member, flags);
}

/** Both lists are newest first. Held records come last, so that a long queue buries nothing. */
export function listReviewEntries(books: Books): Record<'open' | 'settled', ReviewEntry[]> {
  const recordIds = new Set([
    ...books.listRows('rejection').map((rejection) => rejection.id),
    ...books.listRows('reviewFlag').map((flag) => flag.recordId),
  ]);
  const entries = [...recordIds]
    .map((recordId) => findReviewEntry(books, recordId))
    .filter((entry) => entry !== undefined);
  const open = sortBy(
    entries.filter(isOpen),
    (entry) => Number(entry.status !== 'held'),
    (entry) => entry.createdAt
  );
  const settled = sortBy(
    entries.filter((entry) => !isOpen(entry)),
    (entry) => entry.settledAt
  );
  return { open: open.reverse(), settled: settled.reverse() };
}

/** The open entries that `member` may settle. */
export function listSettleableEntries(books: Books, member: Member): ReviewEntry[] {
  return listReviewEntries(books).open.filter((entry) => canSettleEntry(member, entry));
}

/** Counts what awaits `member`: entries to settle, and counts and adjustments to approve. */
export function countOpenRecords(books: Books, member: Member): number {
  return listSettleableEntries(books, member).length + listPendingGroups(books).length;
}

/** Lists a group for each member who has held records, or is deactivated and has refused ones. */
export function listHeldGroups(books: Books): HeldGroup[] {
  const openRejections = sortBy(books.listRows('rejection').filter(isOpen), (row) => row.sequence);
  return [...groupBy(openRejections, (row) => row.userId)].flatMap(([userId, rejections]) => {
    const held = rejections.filter(isHeld);
    const [member] = books.findRows('member', 'userId', userId);
    return held.length > 0 || !member?.active ? { userId, held, rejections } : [];
  });
}

/** False if `review.accept` would be refused whatever the books hold. */
export function isReapplicable({ recordType, dataJson }: Rejection): boolean {
  if (!isRecordType(recordType)) return false;
  const { requiresCurrentAccess, schema } = RECORD_DEFINITIONS[recordType];
  return !requiresCurrentAccess && schema.safeParse(JSON.parse(dataJson)).success;
}
