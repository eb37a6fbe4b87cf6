import type { RecordEnvelope } from '@loafbook/core/records/envelope';

/** Records are sent in order, so a restored server holds a prefix of them. A binary search finds it. */
export async function findLostRecords(
  sentRecords: readonly RecordEnvelope[],
  isOnServer: (recordId: string) => Promise<boolean>
): Promise<RecordEnvelope[]> {
  const middleIndex = Math.floor(sentRecords.length / 2);
  const middleRecord = sentRecords[middleIndex];
  if (!middleRecord) return [];
  if (await isOnServer(middleRecord.id)) {
    return findLostRecords(sentRecords.slice(middleIndex + 1), isOnServer);
  }
  const earlierRecords = await findLostRecords(sentRecords.slice(0, middleIndex), isOnServer);
  return [...earlierRecords, ...sentRecords.slice(middleIndex)];
}
