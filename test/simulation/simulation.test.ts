import { RECORD_TYPES } from '@loafbook/core/records/registry';

import { FAULT_NAMES, type EventCounts } from './runtime';
import { simulateSeed } from './simulateSeed';

const SEED_COUNT = 200;
/** Any change to the engine reshuffles every seed, so a rare record type may need more of them. */
const MAX_SEED_COUNT = 500;
const TIMEOUT_MS = 600_000;

test('a seed gives the same records every time', async () => {
  expect(await simulateSeed(1)).toEqual(await simulateSeed(1));
});

describe(`the invariants hold over ${SEED_COUNT} seeds`, () => {
  const eventCounts: EventCounts = new Map();

  const listUnacceptedTypes = () =>
    RECORD_TYPES.filter((type) => !eventCounts.has(`${type} accepted`));

  beforeAll(async () => {
    for (let seed = 1; seed <= MAX_SEED_COUNT; seed += 1) {
      await simulateSeed(seed, eventCounts);
      if (seed >= SEED_COUNT && listUnacceptedTypes().length === 0) break;
    }
  }, TIMEOUT_MS);

  test('in which every fault occurs', () => {
    expect(FAULT_NAMES.filter((name) => !eventCounts.has(name))).toEqual([]);
  });

  test('in which every record type is accepted', () => {
    expect(listUnacceptedTypes()).toEqual([]);
  });

  test('in which some records are rejected', () => {
    expect(RECORD_TYPES.some((type) => eventCounts.has(`${type} rejected`))).toBe(true);
  });
});
