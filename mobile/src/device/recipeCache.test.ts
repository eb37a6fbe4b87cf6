import { randomUUID } from 'node:crypto';

import type { RowChange } from '@loafbook/core/books/tables';

import { RowCache } from '../sync/rowCache';
import { StoredValues } from '../sync/storedValues';
import { openStorage } from './storage';

const mockKeychain = new Map<string, string>();
let remainingWriteCount = Infinity;

async function mockWrite(write: () => unknown) {
  if (remainingWriteCount === 0) throw new Error('Injected crash');
  remainingWriteCount -= 1;
  await write();
}

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockKeychain.get(name) ?? null,
  setItemAsync: (name: string, value: string) => mockWrite(() => mockKeychain.set(name, value)),
  deleteItemAsync: (name: string) => mockWrite(() => mockKeychain.delete(name)),
}));

const KINDS = ['item', 'recipe', 'recipeLine', 'recipeOutput', 'recipeVersion'];
const listChunks = () => [...mockKeychain].filter(([name]) => name.startsWith('recipes-'));

function createPage(cursor: string, kinds = KINDS) {
  const row = { id: cursor, name: 'Bùrẹ́dì 🍞'.repeat(30) };
  const changes = kinds.map((kind) => ({ kind, id: cursor, row }) as RowChange);
  return { cursor, changes, acknowledgedIds: [] };
}

async function createCache() {
  remainingWriteCount = Infinity;
  mockKeychain.clear();
  const storage = await openStorage('cache');
  const values = new StoredValues(
    {
      ...storage,
      setValue: (key, value) => mockWrite(() => storage.setValue(key, value)),
      async removeValues(keys) {
        for (const key of keys) await mockWrite(() => storage.removeValues([key]));
      },
    },
    randomUUID
  );
  const reopenCache = () => new RowCache(values, randomUUID, storage.secureStore);
  const cache = reopenCache();
  await cache.writeCheckpoint(createPage('1'));
  return { storage, cache, reopenCache };
}

test('keeps every recipe row kind out of MMKV', async () => {
  const { storage } = await createCache();
  const text = (await Promise.all((await storage.listKeys()).map(storage.getValue))).join();
  expect(text).toContain('["item",{');
  expect(text).not.toContain('["recipe');
});

test('splits recipes into chunks under 2,048 bytes', async () => {
  await createCache();
  const byteCounts = listChunks().map(([, value]) => Buffer.byteLength(value));
  expect(byteCounts.length).toBeGreaterThan(1);
  expect(Math.max(...byteCounts)).toBeLessThan(2048);
});

test('a page without recipes takes one write', async () => {
  const { cache } = await createCache();
  remainingWriteCount = 1;
  await expect(cache.appendPage(createPage('2', ['item']))).resolves.toBeUndefined();
});

test('a missing chunk invalidates the cache', async () => {
  const { reopenCache } = await createCache();
  mockKeychain.delete(listChunks()[1]![0]);
  expect(await reopenCache().loadContent()).toBeNull();
});

describe.each(Array.from({ length: 32 }, (_, count) => count))(
  'a crash after %i writes',
  (count) => {
    async function runUntilCrash() {
      const { cache, reopenCache } = await createCache();
      let expected: RowChange[] | undefined = createPage('1').changes;
      remainingWriteCount = count;
      try {
        await cache.appendPage(createPage('2'));
        expected = [...expected, ...createPage('2').changes];
        await cache.writeCheckpoint(createPage('3'));
        expected = createPage('3').changes;
        await cache.removeUnusedGenerations();
        if (remainingWriteCount > 0) expected = undefined;
        await cache.clearContent();
      } catch (error) {
        if (remainingWriteCount > 0) throw error;
      }
      remainingWriteCount = Infinity;
      return { cache: reopenCache(), expected };
    }

    test('leaves the last completed state', async () => {
      const { cache, expected } = await runUntilCrash();
      expect((await cache.loadContent())?.changes).toEqual(expected);
    });

    test('leaves no secret that clear misses', async () => {
      const { cache } = await runUntilCrash();
      await cache.clearContent();
      expect(listChunks()).toEqual([]);
    });
  }
);
