// Opens a member's stored queue, cache and photos. Each may have only one user at a time.
import type { SyncEnvironment } from './environment';
import { RecordQueue } from './recordQueue';
import { RowCache } from './rowCache';
import { openStoredValues, StoredValues } from './storedValues';

export async function loadQueue(
  environment: SyncEnvironment,
  memberId: string
): Promise<RecordQueue> {
  const values = await openStoredValues(environment, `queue-${memberId}`);
  return RecordQueue.load(values, environment.createId);
}

export async function openCache(environment: SyncEnvironment, memberId: string): Promise<RowCache> {
  const { openStorage, createId } = environment;
  const storage = await openStorage(`cache-${memberId}`);
  return new RowCache(new StoredValues(storage, createId), createId, storage.secureStore);
}

export function openPhotoValues(
  environment: SyncEnvironment,
  memberId: string
): Promise<StoredValues> {
  return openStoredValues(environment, `photos-${memberId}`);
}

export async function clearCache(environment: SyncEnvironment, memberId: string): Promise<void> {
  await (await openCache(environment, memberId)).clearContent();
  const photoValues = await openPhotoValues(environment, memberId);
  await photoValues.removeValues(await photoValues.listKeys(''));
}
