import type { SyncTransport } from './api';
import type { SyncEnvironment, SyncIdentity } from './environment';
import { clearCache, loadQueue } from './memberStorage';
import { selectBatch, Sender } from './sender';

/**
 * Sends the queue of a member who can no longer pull. The push response dequeues each record, which
 * is safe only without a cache: a later snapshot then contains the record's rows.
 */
export async function drainQueue(
  environment: SyncEnvironment,
  { memberId }: SyncIdentity,
  transport: SyncTransport,
  signal: AbortSignal
): Promise<void> {
  await clearCache(environment, memberId);
  const queue = await loadQueue(environment, memberId);
  const source = {
    sentLog: queue.sentLog,
    listPendingRecords: () => queue.listRecords(),
    quarantineRecord: (recordId: string) => queue.quarantineRecord(recordId),
  };
  const rejectedIds = new Set<string>();
  const pushRecords: SyncTransport['pushRecords'] = async (...request) => {
    const response = await transport.pushRecords(...request);
    for (const { id, status } of response.results) {
      if (id && status === 'rejected') rejectedIds.add(id);
    }
    return response;
  };
  const sender = new Sender(source, { pushRecords }, environment.getTime);
  while (queue.listRecords().length > 0 && !signal.aborted) {
    const records = selectBatch(queue.listRecords());
    await sender.runAttempt(signal);
    queue.acknowledgeRecords(new Set(records.map(({ id }) => id)), rejectedIds);
    await queue.flushRemovals();
  }
}
