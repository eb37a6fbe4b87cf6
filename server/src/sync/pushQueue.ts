// Group commit. Pushes that wait on one bakery share its next transaction, so they share one disk
// flush, and a busy bakery occupies one database connection at most.
import { LIMITS } from '@loafbook/core/limits';
import type { PushResult } from '@loafbook/core/sync/protocol';

import { StoreUnavailableError } from '../store/store';
import type { Push } from './incomingPush';
import type { PushWriter } from './pushWriter';

interface QueuedPush {
  push: Push;
  resolve(results: PushResult[]): void;
  reject(error: unknown): void;
}

/** A group holds no more records than one full push, which bounds a transaction's size. */
function dequeueGroup(queue: QueuedPush[]): QueuedPush[] {
  let recordCount = 0;
  let pushCount = 0;
  for (const { push } of queue) {
    recordCount += push.records.length;
    if (pushCount > 0 && recordCount > LIMITS.recordsPerPush) break;
    pushCount += 1;
  }
  return queue.splice(0, pushCount);
}

export class PushQueue {
  /** A bakery has an entry for as long as its queue is being drained. */
  private readonly queues = new Map<string, QueuedPush[]>();

  constructor(private readonly writer: Pick<PushWriter, 'commitGroup' | 'commitPush'>) {}

  /** Resolves once the push is committed. */
  enqueuePush(bakeryId: string, push: Push): Promise<PushResult[]> {
    return new Promise((resolve, reject) => {
      const queuedPush = { push, resolve, reject };
      const queue = this.queues.get(bakeryId);
      if (queue) queue.push(queuedPush);
      else void this.drainQueue(bakeryId, [queuedPush]);
    });
  }

  private async drainQueue(bakeryId: string, queue: QueuedPush[]): Promise<void> {
    this.queues.set(bakeryId, queue);
    while (queue.length > 0) {
      const group = dequeueGroup(queue);
      if (group.length > 1) await this.commitTogether(bakeryId, group);
      else await this.commitSeparately(bakeryId, group);
    }
    this.queues.delete(bakeryId);
  }

  private async commitTogether(bakeryId: string, group: QueuedPush[]): Promise<void> {
    const pushes = group.map(({ push }) => push);
    try {
      const resultsByPush = await this.writer.commitGroup(bakeryId, pushes);
      resultsByPush.forEach((results, index) => group[index]?.resolve(results));
    } catch (error) {
      // During an outage, separate attempts would each wait for the connection timeout in turn.
      if (error instanceof StoreUnavailableError) group.forEach(({ reject }) => reject(error));
      else await this.commitSeparately(bakeryId, group);
    }
  }

  private async commitSeparately(bakeryId: string, group: QueuedPush[]): Promise<void> {
    for (const { push, resolve, reject } of group) {
      await this.writer.commitPush(bakeryId, push).then(resolve, reject);
    }
  }
}
