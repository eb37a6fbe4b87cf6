// Small values that are loaded once, read synchronously and written through to storage.
import { z } from 'zod';

import type { StoredValues } from '@/sync/storedValues';

const KEY_PREFIX = 'value/';

export interface ValueDefinition<Value> {
  name: string;
  /** Checks the stored JSON, which an earlier version of the app may have written. */
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export class PersistedValues {
  private readonly checkedValues = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly storage: StoredValues,
    private readonly loadedValues: ReadonlyMap<string, unknown>,
    private readonly reportError: (error: unknown) => void
  ) {}

  static async load(
    storage: StoredValues,
    reportError: (error: unknown) => void
  ): Promise<PersistedValues> {
    const keys = await storage.listKeys(KEY_PREFIX);
    const entries = await Promise.all(
      keys.map(async (key) => [key, await storage.readValue(key, z.unknown())] as const)
    );
    return new PersistedValues(storage, new Map(entries), reportError);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getValue<Value>({ name, schema, defaultValue }: ValueDefinition<Value>): Value {
    const key = KEY_PREFIX + name;
    if (!this.checkedValues.has(key)) {
      const loadedValue = this.loadedValues.get(key);
      const result = schema.safeParse(loadedValue);
      this.checkedValues.set(key, result.success ? result.data : defaultValue);
      if (!result.success && loadedValue !== undefined) {
        this.storage.quarantineValue(key).catch(this.reportError);
      }
    }
    return this.checkedValues.get(key) as Value;
  }

  /** Takes effect at once. If the write fails, the value lasts until the app closes. */
  updateValue<Value>(definition: ValueDefinition<Value>, update: (current: Value) => Value): void {
    const key = KEY_PREFIX + definition.name;
    const value = update(this.getValue(definition));
    this.checkedValues.set(key, value);
    this.storage.writeValue(key, value).catch(this.reportError);
    for (const listener of this.listeners) listener();
  }
}
