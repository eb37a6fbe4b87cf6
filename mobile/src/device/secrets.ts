// Secrets on phones: the iOS keychain or the Android keystore.
import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './secrets.types';

// A backup restored on a second phone must not clone the session or the receipt series.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  getSecret: async (name) => (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  removeSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
