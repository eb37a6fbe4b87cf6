import { randomUUID } from 'expo-crypto';

/** Returns a random UUID, on phones and in browsers. */
export function createId(): string {
  return randomUUID();
}
