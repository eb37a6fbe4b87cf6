// The real push and pull logic over the in-memory store, without HTTP, as two server processes.
import type { PullQuery } from '@loafbook/core/sync/protocol';
import { authenticateMember, authenticateSender } from '@loafbook/server/accounts/authentication';
import type { Services } from '@loafbook/server/services';
import { StoreUnavailableError } from '@loafbook/server/store/store';
import { DEFAULT_PAGE_LIMITS, type PageLimits } from '@loafbook/server/sync/page';
import { pullChanges } from '@loafbook/server/sync/pull';
import { pushRecords } from '@loafbook/server/sync/push';
import { PushQueue } from '@loafbook/server/sync/pushQueue';
import { PushWriter } from '@loafbook/server/sync/pushWriter';

import { MemoryStore } from '../memory/memoryStore';
import type { Runtime } from './runtime';

const PROCESS_COUNT = 2;
const MAX_STORE_LATENCY_MS = 200;
const SMALL_PAGE_PERCENT = 35;
const SMALL_PAGE_LIMITS: PageLimits = {
  targetBytes: 2500,
  rowsPerChunk: 4,
  acknowledgementsPerChunk: 2,
};

function createRequest(token: string) {
  return { headers: { authorization: `Bearer ${token}` } } as Parameters<
    typeof authenticateMember
  >[1];
}

export class SimulatedServer {
  readonly store = new MemoryStore();
  readonly services: Services;
  /** The likelihood that a transaction fails before its commit, and again after it. */
  faultPercent = 0;
  sentChangeCount = 0;
  private readonly pushQueues: PushQueue[];
  private readonly pageLimits: PageLimits;

  constructor(private readonly runtime: Runtime) {
    const mailer = { sendMail: () => Promise.reject(new Error('Sync must not send mail')) };
    this.services = { store: this.store, clock: runtime.scheduler, mailer };
    this.pushQueues = Array.from(
      { length: PROCESS_COUNT },
      () => new PushQueue(new PushWriter(this.services, runtime.reportError))
    );
    this.pageLimits = runtime.pickBoolean(SMALL_PAGE_PERCENT)
      ? SMALL_PAGE_LIMITS
      : DEFAULT_PAGE_LIMITS;
    this.injectTransactionFaults();
  }

  handlePush(token: string, body: unknown) {
    const queue = this.runtime.random.pickone(this.pushQueues);
    return pushRecords(
      this.services,
      queue,
      () => this.authenticateToken(token, authenticateSender),
      body
    );
  }

  async handlePull(token: string, query: PullQuery) {
    const poll = new AbortController();
    const waitMs = (query.wait ?? 0) * 1000;
    const cancelTimer =
      waitMs > 0 ? this.runtime.scheduler.startTimer(() => poll.abort(), waitMs) : undefined;
    const authenticateRequest = () => this.authenticateToken(token, authenticateMember);
    const response = await pullChanges(
      this.services,
      authenticateRequest,
      query,
      poll.signal,
      this.pageLimits
    ).finally(cancelTimer);
    if (response.reset && response.more) this.runtime.countEvent('pagedSnapshot');
    this.sentChangeCount += response.changes.length;
    return response;
  }

  /** The latency lets other requests commit between reading the member and using them. */
  private async authenticateToken(token: string, authenticateRequest: typeof authenticateMember) {
    const context = await authenticateRequest(this.services, createRequest(token));
    await this.waitForStore();
    return context;
  }

  private waitForStore() {
    return this.runtime.scheduler.sleep(this.runtime.pickInteger(0, MAX_STORE_LATENCY_MS));
  }

  private injectTransactionFaults() {
    const { bakeries } = this.store;
    const runTransaction = bakeries.runTransaction.bind(bakeries);
    const delayOrFail = async <Result>(result: Result) => {
      await this.waitForStore();
      if (!this.runtime.sampleFault('failedTransaction', this.faultPercent)) return result;
      throw new StoreUnavailableError('Injected transaction failure');
    };
    bakeries.runTransaction = (bakeryId, callback) =>
      runTransaction(bakeryId, (transaction) => callback(transaction).then(delayOrFail)).then(
        delayOrFail
      );
  }
}
