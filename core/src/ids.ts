// Ids start with their time, so that new rows join the end of each database index. With random ids,
// every sale would touch a dozen cold index pages once the bakery's history outgrows memory.
import { parse as parseUuid, v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

export const ID_RANDOM_BYTE_COUNT = 16;
const TIME_PREFIX_LENGTH = 'xxxxxxxx-xxxx'.length;

export function createTimeOrderedId(epochMs: number, randomBytes: Uint8Array): string {
  return createUuidV7({ msecs: epochMs, random: randomBytes });
}

/**
 * Derives a row's id from its record's id and a key that is stable within that record. A device
 * and the server therefore give the same row the same id.
 */
export function deriveRowId(recordId: string, key: string): string {
  // Given a string, `v5` parses it twice.
  const hashedId = createUuidV5(key, parseUuid(recordId));
  return recordId.slice(0, TIME_PREFIX_LENGTH) + hashedId.slice(TIME_PREFIX_LENGTH);
}
