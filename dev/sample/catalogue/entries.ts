import { getSampleId } from '../ids';

/** Gives each catalogue entry the `id` of its row. */
export function assignIds<Key extends string, Entry>(
  kind: string,
  entries: Record<Key, Entry>
): Record<Key, Entry & { id: string }> {
  const pairs = Object.entries<Entry>(entries).map(([key, entry]) => [
    key,
    { ...entry, id: getSampleId(kind, key) },
  ]);
  return Object.fromEntries(pairs);
}
