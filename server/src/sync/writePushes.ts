// Decides and writes a transaction's records a slice at a time. The database stores one slice while
// the rules run on the next, and other requests are served between slices.
import { toInstant } from '@loafbook/core/calendar';
import { groupBy, splitIntoChunks } from '@loafbook/core/collections';
import type { PushResult } from '@loafbook/core/sync/protocol';

import { CACHE_KINDS } from '../books/cacheKinds';
import { CommitBuilder } from '../books/commitBuilder';
import { addCommitTotals } from '../books/commitTotals';
import type { LazyBooks } from '../books/lazyBooks';
import { getRowKey } from '../books/revisions';
import { ApiError } from '../http/apiError';
import { correctCaches } from '../reports/rebuildCaches';
import type { Clock, ErrorLogger } from '../services';
import type { BakeryTransaction } from '../store/bakeryStore';
import type { LogPosition, RecordOutcome, StoredChange } from '../store/changeLog';
import type { Push } from './incomingPush';
import { decidePushes } from './pushBatch';
import { isPositionLost } from './recovery';

export const RECORDS_PER_SLICE = 40;

interface WriteContext {
  bakeryId: string;
  transaction: BakeryTransaction;
  /** As of the transaction's head. They receive the writes, so a failure invalidates them. */
  books: LazyBooks;
  clock: Clock;
  logError: ErrorLogger;
}

export interface WriteResult {
  position: LogPosition;
  resultsByPush: PushResult[][];
}

function slicePushes(pushes: readonly Push[]): Push[][] {
  const entries = pushes.flatMap((push) => push.records.map((record) => ({ push, record })));
  return splitIntoChunks(entries, RECORDS_PER_SLICE).map((slice) =>
    [...groupBy(slice, ({ push }) => push)].map(([push, pushEntries]) => ({
      ...push,
      records: pushEntries.map(({ record }) => record),
    }))
  );
}

/** Most slices change the same stock levels and totals, so those are written once, at the end. */
class CacheChangeBuffer {
  private readonly changes = new Map<string, StoredChange>();

  /** Returns the changes to write now. */
  filterChanges(changes: readonly StoredChange[], isLastSlice: boolean): StoredChange[] {
    const otherChanges: StoredChange[] = [];
    for (const change of changes) {
      if (CACHE_KINDS.has(change.kind)) this.changes.set(getRowKey(change.kind, change.id), change);
      else otherChanges.push(change);
    }
    return isLastSlice ? [...otherChanges, ...this.changes.values()] : otherChanges;
  }
}

/** Returns the stored outcomes of the pushed records by id, and checks each `previousRecordId`. */
async function loadOutcomes(
  transaction: BakeryTransaction,
  pushes: readonly Push[]
): Promise<Map<string, RecordOutcome>> {
  const recordIds = pushes.flatMap((push) => push.records.flatMap((record) => record.id ?? []));
  const previousIds = pushes.flatMap((push) => push.previousRecordId ?? []);
  const storedOutcomes = await transaction.findOutcomes([...recordIds, ...previousIds]);
  const outcomes = new Map(storedOutcomes.map((outcome) => [outcome.id, outcome]));
  const missingId = previousIds.find((id) => !outcomes.has(id));
  if (missingId) throw new ApiError('previous_record_missing', `No record has id ${missingId}`);
  return outcomes;
}

/** A record may conflict only because a restore removed rows that its device had pulled. */
async function requireKnownPositions(
  transaction: BakeryTransaction,
  positions: readonly LogPosition[]
): Promise<void> {
  const positionsByKey = new Map(positions.map((position) => [JSON.stringify(position), position]));
  for (const position of positionsByKey.values()) {
    if (await isPositionLost(transaction, position)) {
      const message = `A record's "seen" is sequence ${position.sequence}, which a restore removed`;
      throw new ApiError('previous_record_missing', message);
    }
  }
}

export async function writePushes(
  { bakeryId, transaction, books, clock, logError }: WriteContext,
  pushes: readonly Push[]
): Promise<WriteResult> {
  const outcomes = await loadOutcomes(transaction, pushes);
  const committedAt = toInstant(clock.now());
  const slices = slicePushes(pushes);
  const cacheChanges = new CacheChangeBuffer();
  const results: PushResult[] = [];
  let head = transaction.head;
  let hasTimeZoneChange = false;

  for (const slice of slices) {
    const input = { bakeryId, head, books, outcomes, committedAt };
    const decision = await books.evaluate(transaction, () => decidePushes(input, slice));
    await requireKnownPositions(transaction, decision.conflictPositions);
    decision.ruleErrors.forEach((error, id) => logError(error, `The rule of record ${id} threw`));
    const commit = await addCommitTotals(decision.commit, bakeryId, books, transaction);
    const changes = cacheChanges.filterChanges(commit.changes, slice === slices.at(-1));
    if (changes.length > 0 || commit.records.length > 0) {
      await transaction.writeCommit({ ...commit, changes });
    }

    books.applyChanges(commit.changes);
    for (const record of commit.records) outcomes.set(record.id, record);
    results.push(...decision.results);
    head = { ...head, position: commit.position };
    hasTimeZoneChange ||= decision.hasTimeZoneChange;
  }

  if (hasTimeZoneChange) {
    // Totals are keyed by local day and hour. In this transaction, no crash can leave them stale.
    await correctCaches(transaction, bakeryId, new CommitBuilder(head.position, committedAt));
  }
  const resultsByPush = pushes.map((push) => results.splice(0, push.records.length));
  return { position: head.position, resultsByPush };
}
