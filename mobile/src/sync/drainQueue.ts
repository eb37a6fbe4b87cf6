import { ApiError, type SyncTransport } from './api';
import type { SyncEnvironment, SyncIdentity } from './environment';
import { clearCache, loadQueue } from './memberStorage';
import { Sender } from './sender';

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
  const answeredIds = new Set<string>();
  const rejectedIds = new Set<string>();
  const pushRecords: SyncTransport['pushRecords'] = async (...request) => {
    const response = await transport.pushRecords(...request);
    for (const { id, status } of response.results) {
      if (id) answeredIds.add(id);
      if (id && status === 'rejected') rejectedIds.add(id);
    }
    return response;
  };
  const sender = new Sender(source, { pushRecords }, environment.getTime);
  try {
    while (!signal.aborted && (await sender.runAttempt(signal))) {
      queue.acknowledgeRecords(answeredIds, rejectedIds);
      await queue.flushRemovals();
    }
  } catch (error) {
    // A restore can remove a membership. Its sent log alone must not block a sign-out.
    const isMemberMissing = error instanceof ApiError && error.code === 'not_a_member';
    if (!isMemberMissing || queue.listRecords().length > 0) throw error;
  }
}
