import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

/**
 * Derives a row's id from its record's id and a key that is stable within that record. A device
 * and the server therefore give the same row the same id.
 */
export function deriveRowId(recordId: string, key: string): string {
  // Given a string, `v5` parses it twice.
  return createUuidV5(key, parseUuid(recordId));
}
