// Opens a member's stored queue and cache. Each may have only one user at a time.
import type { SyncEnvironment } from './environment';
import { RecordQueue } from './recordQueue';
import { RowCache } from './rowCache';
import { openStoredValues } from './storedValues';

export async function loadQueue(
  environment: SyncEnvironment,
  memberId: string
): Promise<RecordQueue> {
  const values = await openStoredValues(environment, `queue-${memberId}`);
  return RecordQueue.load(values, environment.createId);
}

export async function openCache(environment: SyncEnvironment, memberId: string): Promise<RowCache> {
  const values = await openStoredValues(environment, `cache-${memberId}`);
  return new RowCache(values, environment.createId);
}

export async function clearCache(environment: SyncEnvironment, memberId: string): Promise<void> {
  await (await openCache(environment, memberId)).clear();
}
