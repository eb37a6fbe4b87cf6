// Storage in browsers: one IndexedDB database per namespace, encrypted with AES-GCM under a
// non-extractable key.
import { Mutex } from 'async-mutex';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

import { CorruptValueError, type OpenStorage } from './storage.types';

const ALGORITHM = 'AES-GCM';
const IV_BYTE_COUNT = 12;
const KEY_NAME = 'encryption';
// The default reports a commit before it reaches the disk, so a power cut could undo it.
const WRITE_OPTIONS = { durability: 'strict' } as const;

interface EncryptedValue {
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

interface Schema extends DBSchema {
  keys: { key: string; value: CryptoKey };
  values: { key: string; value: EncryptedValue };
}

type ValueStore = IDBPObjectStore<Schema, ['values'], 'values', 'readwrite'>;

/** Reads and adds in one transaction, so that two tabs opening at once agree on the key. */
async function addEncryptionKey(database: IDBPDatabase<Schema>): Promise<CryptoKey> {
  const newKey = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const { store, done } = database.transaction('keys', 'readwrite', WRITE_OPTIONS);
  const storedKey = await store.get(KEY_NAME);
  if (storedKey) return storedKey;
  await Promise.all([store.add(newKey, KEY_NAME), done]);
  return newKey;
}

async function encryptText(encryptionKey: CryptoKey, text: string): Promise<EncryptedValue> {
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
  const bytes = new TextEncoder().encode(text);
  const ciphertext = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, encryptionKey, bytes);
  return { iv, ciphertext };
}

async function decryptText(encryptionKey: CryptoKey, value: EncryptedValue): Promise<string> {
  try {
    const { iv, ciphertext } = value;
    const bytes = await crypto.subtle.decrypt({ name: ALGORITHM, iv }, encryptionKey, ciphertext);
    return new TextDecoder().decode(bytes);
  } catch (cause) {
    throw new CorruptValueError('The stored value failed AES-GCM decryption', { cause });
  }
}

export const openStorage: OpenStorage = async (namespace) => {
  // Asks the browser not to evict the data. Not awaited, because Firefox shows a prompt.
  void navigator.storage.persist();
  const database = await openDB<Schema>(`loafbook-${namespace}`, 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('keys');
      newDatabase.createObjectStore('values');
    },
  });
  const encryptionKey =
    (await database.get('keys', KEY_NAME)) ?? (await addEncryptionKey(database));
  // Encryption is asynchronous, so without this a later write could overtake an earlier one.
  const mutex = new Mutex();

  async function commitTransaction(write: (store: ValueStore) => Promise<unknown>): Promise<void> {
    const { store, done } = database.transaction('values', 'readwrite', WRITE_OPTIONS);
    await Promise.all([write(store), done]);
  }

  return {
    listKeys: () => mutex.runExclusive(() => database.getAllKeys('values')),
    async getValue(key) {
      await mutex.waitForUnlock();
      const value = await database.get('values', key);
      return value === undefined ? undefined : decryptText(encryptionKey, value);
    },
    setValue: (key, text) =>
      mutex.runExclusive(async () => {
        const value = await encryptText(encryptionKey, text);
        await commitTransaction((store) => store.put(value, key));
      }),
    renameKey: (oldKey, newKey) =>
      mutex.runExclusive(async () => {
        const value = await database.get('values', oldKey);
        if (value === undefined) return;
        await commitTransaction((store) =>
          Promise.all([store.put(value, newKey), store.delete(oldKey)])
        );
      }),
    removeValues: (keys) =>
      mutex.runExclusive(() =>
        commitTransaction((store) => Promise.all(keys.map((key) => store.delete(key))))
      ),
  };
};
