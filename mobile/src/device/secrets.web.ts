// Secrets in browsers, which have no keychain: a namespace of the WebCrypto-encrypted storage.
import type { SecretStore } from './secrets.types';
import type { KeyValueStorage } from './storage.types';
import { openStorage } from './storage.web';

let storage: KeyValueStorage | undefined;

async function getStorage(): Promise<KeyValueStorage> {
  storage ??= await openStorage('secrets');
  return storage;
}

export const secrets: SecretStore = {
  getSecret: async (name) => (await getStorage()).getValue(name),
  setSecret: async (name, value) => (await getStorage()).setValue(name, value),
  removeSecret: async (name) => (await getStorage()).removeValues([name]),
};
