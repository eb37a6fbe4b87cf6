import { UnsafeIntegerError } from '@loafbook/core/arithmetic';
import type { PushResult } from '@loafbook/core/sync/protocol';

import { BooksCache } from '../books/booksCache';
import type { ErrorLogger, Services } from '../services';
import { ConstraintViolationError } from '../store/store';
import type { Push } from './incomingPush';
import type { IncomingRecord } from './incomingRecord';
import { SERVER_FAULT_REFUSAL } from './rejections';
import { writePushes } from './writePushes';

/** Commits pushes under their bakery's lock. */
export class PushWriter {
  private readonly cache = new BooksCache();

  constructor(
    private readonly services: Services,
    private readonly logError: ErrorLogger
  ) {}

  /** Commits all of `pushes` in one transaction, and returns the results of each. */
  async commitGroup(bakeryId: string, pushes: readonly Push[]): Promise<PushResult[][]> {
    const { store, clock } = this.services;
    const { books, epoch, position, resultsByPush } = await store.bakeries.runTransaction(
      bakeryId,
      async (transaction) => {
        const books = await this.cache.takeBooks(bakeryId, transaction);
        const context = { bakeryId, transaction, books, clock, logError: this.logError };
        return { books, epoch: transaction.head.epoch, ...(await writePushes(context, pushes)) };
      }
    );
    this.cache.putBooks(bakeryId, books, { epoch, position });
    return resultsByPush;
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
}
