// Versioned JSON values over key-value storage.
import { z } from 'zod';

import { CorruptValueError, type KeyValueStorage } from '../device/storage.types';
import type { SyncEnvironment } from './environment';

/** Raising this quarantines every older value, so the same change must migrate the queue. */
const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';
const INDEX_DIGITS = 12;

const wrapperSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Pads `index`, so that `listKeys` returns keys that contain it in numeric order. */
export function formatKeyIndex(index: number): string {
  return String(index).padStart(INDEX_DIGITS, '0');
}

export class StoredValues {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string
  ) {}

  /** Lists the keys that start with `prefix`, in ascending order. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  }

  /** Returns undefined if the value is missing, or unreadable and now quarantined. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    try {
      const text = await this.storage.getValue(key);
      if (text === undefined) return undefined;
      return schema.parse(wrapperSchema.parse(JSON.parse(text)).value);
    } catch (error) {
      const isUnreadable =
        error instanceof CorruptValueError ||
        error instanceof SyntaxError ||
        error instanceof z.ZodError;
      // Any other error is a failure of the storage itself, and the value may be intact.
      if (!isUnreadable) throw error;
      await this.quarantineValue(key);
      return undefined;
    }
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.storage.setValue(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeValues(keys);
  }

  /** Moves the value to a unique key, where nothing overwrites it. */
  quarantineValue(key: string): Promise<void> {
    return this.storage.renameKey(key, `${QUARANTINE_PREFIX}${key}/${this.createId()}`);
  }

  async countQuarantinedValues(prefix: string): Promise<number> {
    return (await this.listKeys(QUARANTINE_PREFIX + prefix)).length;
  }
}

export async function openStoredValues(
  { openStorage, createId }: Pick<SyncEnvironment, 'openStorage' | 'createId'>,
  namespace: string
): Promise<StoredValues> {
  return new StoredValues(await openStorage(namespace), createId);
}
