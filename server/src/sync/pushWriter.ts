import { UnsafeIntegerError } from '@loafbook/core/arithmetic';
import { toInstant } from '@loafbook/core/calendar';
import type { PushResult } from '@loafbook/core/sync/protocol';

import { BooksCache } from '../books/booksCache';
import { CommitBuilder } from '../books/commitBuilder';
import { addCommitTotals } from '../books/commitTotals';
import type { LazyBooks } from '../books/lazyBooks';
import { correctCaches } from '../reports/rebuildCaches';
import type { ErrorLogger, Services } from '../services';
import type { BakeryTransaction } from '../store/bakeryStore';
import type { Commit } from '../store/changeLog';
import { ConstraintViolationError } from '../store/store';
import type { IncomingRecord } from './incomingRecord';
import { PushBatch, SERVER_FAULT_REFUSAL, type Push } from './pushBatch';

/** Commits pushes under their bakery's lock. */
export class PushWriter {
  private readonly cache = new BooksCache();

  constructor(
    private readonly services: Services,
    private readonly logError: ErrorLogger
  ) {}

  /** Commits all of `pushes` in one transaction, and returns the results of each. */
  async commitGroup(bakeryId: string, pushes: readonly Push[]): Promise<PushResult[][]> {
    const { books, epoch, commit, results } = await this.services.store.bakeries.runTransaction(
      bakeryId,
      (transaction) => this.writePushes(bakeryId, transaction, pushes)
    );
    books.applyChanges(commit.changes);
    this.cache.putBooks(bakeryId, books, { epoch, position: commit.position });
    return results;
  }

  /** If a value is refused or a total overflows, bisects the push to reject only that record. */
  async commitPush(bakeryId: string, push: Push): Promise<PushResult[]> {
    const commitRecords = (records: IncomingRecord[]): Promise<PushResult[]> =>
      this.commitPush(bakeryId, { ...push, records });

    try {
      return (await this.commitGroup(bakeryId, [push])).flat();
    } catch (error) {
      const isValueError =
        error instanceof ConstraintViolationError || error instanceof UnsafeIntegerError;
      if (!isValueError) throw error;
      const { records } = push;
      if (records.length > 1) {
        const middleIndex = Math.floor(records.length / 2);
        const firstResults = await commitRecords(records.slice(0, middleIndex));
        return [...firstResults, ...(await commitRecords(records.slice(middleIndex)))];
      }
      const [record] = records;
      if (!record || record.refusal) throw error;
      this.logError(error, `The store refused the rows of record ${record.id}`);
      return commitRecords([{ ...record, refusal: SERVER_FAULT_REFUSAL }]);
    }
  }

  private async writePushes(
    bakeryId: string,
    transaction: BakeryTransaction,
    pushes: readonly Push[]
  ): Promise<{ books: LazyBooks; epoch: string; commit: Commit; results: PushResult[][] }> {
    const recordIds = pushes.flatMap((push) => push.records.flatMap((record) => record.id ?? []));
    const storedOutcomes = await transaction.findOutcomes(recordIds);
    const books = await this.cache.takeBooks(bakeryId, transaction);
    const committedAt = toInstant(this.services.clock.now());
    const input = { bakeryId, head: transaction.head, books, storedOutcomes, committedAt };

    const { results, ledgerCommit, ruleErrors, hasTimeZoneChange } = await books.evaluate(
      transaction,
      () => {
        const batch = new PushBatch(input);
        return {
          results: pushes.map((push) => batch.addPush(push)),
          ledgerCommit: batch.buildCommit(),
          ruleErrors: batch.ruleErrors,
          hasTimeZoneChange: batch.hasTimeZoneChange,
        };
      }
    );
    ruleErrors.forEach((error, id) => this.logError(error, `The rule of record ${id} threw`));
    const commit = await addCommitTotals(ledgerCommit, bakeryId, books, transaction);
    if (commit.records.length > 0) await transaction.writeCommit(commit);
    if (hasTimeZoneChange) {
      // Totals are keyed by local day and hour. In this transaction, no crash can leave them stale.
      await correctCaches(transaction, bakeryId, new CommitBuilder(commit.position, committedAt));
    }
    return { books, epoch: transaction.head.epoch, commit, results };
  }
}
