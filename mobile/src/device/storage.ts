// Storage on phones: one AES-256 MMKV file per namespace, with its key in the keychain.
import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import { createId } from './ids';
import { secrets } from './secrets';
import type { OpenStorage } from './storage.types';

// MMKV takes the key as a string of at most 32 bytes, which is 24 bytes in base64.
const KEY_BYTE_COUNT = 24;

interface FileCredentials {
  id: string;
  encryptionKey: string;
}

/**
 * The file id is stored with the key. A lost key therefore starts a new file, where opening the
 * old file with a new key would overwrite it.
 */
async function loadFileCredentials(namespace: string): Promise<FileCredentials> {
  const secretName = `storage-${namespace}`;
  const storedCredentials = await secrets.getSecret(secretName);
  if (storedCredentials !== undefined) return JSON.parse(storedCredentials) as FileCredentials;

  const keyBytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const credentials = { id: createId(), encryptionKey: btoa(String.fromCharCode(...keyBytes)) };
  await secrets.setSecret(secretName, JSON.stringify(credentials));
  return credentials;
}

export const openStorage: OpenStorage = async (namespace) => {
  const file = createMMKV({
    ...(await loadFileCredentials(namespace)),
    encryptionType: 'AES-256',
    // The default discards the whole file after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    secureStore: secrets,
    listKeys: async () => file.getAllKeys(),
    getValue: async (key) => file.getString(key),
    setValue: async (key, value) => file.set(key, value),
    async renameKey(oldKey, newKey) {
      const value = file.getString(oldKey);
      if (value === undefined) return;
      file.set(newKey, value);
      file.remove(oldKey);
    },
    async removeValues(keys) {
      for (const key of keys) file.remove(key);
      // MMKV appends removals to its log. This truncates the file, as after sign-out.
      if (keys.length > 0 && file.length === 0) file.clearAll();
    },
  };
};
