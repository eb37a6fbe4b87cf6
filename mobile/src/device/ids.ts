import { createTimeOrderedId, ID_RANDOM_BYTE_COUNT } from '@loafbook/core/ids';
import { getRandomValues } from 'expo-crypto';

/** Returns a UUID that starts with the time and ends with random bits. */
export function createId(): string {
  return createTimeOrderedId(Date.now(), getRandomValues(new Uint8Array(ID_RANDOM_BYTE_COUNT)));
}
