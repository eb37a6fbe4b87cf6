import type { SecretStore } from './secrets.types';

/** Encrypted text values of one namespace. Calls take effect in the order they are made. */
export interface KeyValueStorage {
  /** The keychain or keystore, for data kept out of this storage. Browsers have none. */
  secureStore?: SecretStore;
  listKeys(): Promise<string[]>;
  /** Rejects with `CorruptValueError` if the stored bytes cannot be decrypted. */
  getValue(key: string): Promise<string | undefined>;
  /** Atomic: after a crash the key holds the old value or the new one. */
  setValue(key: string, value: string): Promise<void>;
  /** Moves a value without decoding it. */
  renameKey(oldKey: string, newKey: string): Promise<void>;
  /** Not atomic: a crash may leave a suffix of `keys` in place. */
  removeValues(keys: readonly string[]): Promise<void>;
}

/** `namespace` may contain letters, digits and hyphens. */
export type OpenStorage = (namespace: string) => Promise<KeyValueStorage>;

export class CorruptValueError extends Error {}
