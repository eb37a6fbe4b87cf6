// A device's storage and secrets in memory, with injectable write failures.
import type { SecretStore } from '@/device/secrets.types';
import type { OpenStorage } from '@/device/storage.types';

export class MemoryStorage {
  private readonly namespaces = new Map<string, Map<string, string>>();
  private remainingWriteCount = Infinity;
  /** True from the first injected failure until `allowWrites`. */
  hasFailed = false;

  readonly openStorage: OpenStorage = async (namespace) => {
    const values = this.getNamespace(namespace);
    return {
      listKeys: async () => [...values.keys()],
      getValue: async (key) => values.get(key),
      setValue: async (key, value) => this.runWrite(() => values.set(key, value)),
      renameKey: async (oldKey, newKey) => {
        const value = values.get(oldKey);
        if (value === undefined) return;
        this.runWrite(() => values.set(newKey, value));
        this.runWrite(() => values.delete(oldKey));
      },
      removeValues: async (keys) => {
        for (const key of keys) this.runWrite(() => values.delete(key));
      },
    };
  };

  readonly secrets: SecretStore = {
    getSecret: async (name) => this.getNamespace('secrets').get(name),
    setSecret: async (name, value) => (await this.openStorage('secrets')).setValue(name, value),
    removeSecret: async (name) => (await this.openStorage('secrets')).removeValues([name]),
  };

  /** Returns the live values, for inspecting or corrupting them. */
  getNamespace(namespace: string) {
    const values = this.namespaces.get(namespace) ?? new Map<string, string>();
    this.namespaces.set(namespace, values);
    return values;
  }

  exportValues(): Record<string, Record<string, string>> {
    return Object.fromEntries(
      [...this.namespaces].map(([namespace, values]) => [namespace, Object.fromEntries(values)])
    );
  }

  importValues(valuesByNamespace: Record<string, Record<string, string>>) {
    for (const [namespace, values] of Object.entries(valuesByNamespace)) {
      this.namespaces.set(namespace, new Map(Object.entries(values)));
    }
  }

  /** Allows `writeCount` more writes and fails all later ones, as a crash or a full disk does. */
  failAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  allowWrites() {
    this.remainingWriteCount = Infinity;
    this.hasFailed = false;
  }

  private runWrite(write: () => void) {
    if (this.remainingWriteCount === 0) {
      this.hasFailed = true;
      throw new InjectedWriteError('MemoryStorage has no remaining writes');
    }
    this.remainingWriteCount -= 1;
    write();
  }
}

export class InjectedWriteError extends Error {}
