import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { openStorage } from './storage';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest the library returns its own in-memory implementation.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (name: string) => mockKeychain.get(name) ?? null,
  setItemAsync: jest.fn(async (name: string, value: string) => mockKeychain.set(name, value)),
}));

beforeEach(() => mockKeychain.clear());

async function getConfiguration(namespace: string) {
  await openStorage(namespace);
  return jest.mocked(createMMKV).mock.lastCall![0]!;
}

test('opens MMKV with AES-256, a 32-byte key and error recovery', async () => {
  expect(await getConfiguration('queue')).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
    recoveryStrategy: 'recover-on-error',
  });
});

test('keeps the key in the keychain of this device only', async () => {
  const { encryptionKey } = await getConfiguration('queue');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'storage-queue',
    expect.stringContaining(encryptionKey!),
    { keychainAccessible: 'this device only' }
  );
});

test('reopens a namespace with the same file and key', async () => {
  expect(await getConfiguration('queue')).toEqual(await getConfiguration('queue'));
});

test('gives each namespace its own key', async () => {
  const { encryptionKey } = await getConfiguration('queue');

  expect((await getConfiguration('cache')).encryptionKey).not.toBe(encryptionKey);
});

test('starts a new file when the key is lost', async () => {
  const { id } = await getConfiguration('queue');
  mockKeychain.clear();

  expect((await getConfiguration('queue')).id).not.toBe(id);
});

test('renameKey moves the value', async () => {
  const storage = await openStorage('queue');
  await storage.setValue('old', '₦1,000');
  await storage.renameKey('old', 'new');

  expect(await storage.listKeys()).toEqual(['new']);
  expect(await storage.getValue('new')).toBe('₦1,000');
});

test('removeValues removes only the given keys', async () => {
  const storage = await openStorage('queue');
  for (const key of ['first', 'second', 'third']) await storage.setValue(key, 'value');
  await storage.removeValues(['first', 'third']);

  expect(await storage.listKeys()).toEqual(['second']);
});

test('removing the last value truncates the file', async () => {
  const storage = await openStorage('cache');
  const clearAll = jest.spyOn(jest.mocked(createMMKV).mock.results.at(-1)!.value, 'clearAll');
  await storage.setValue('manifest', 'value');
  await storage.removeValues(['manifest']);

  expect(clearAll).toHaveBeenCalledTimes(1);
});
