import { HOUR_MS } from '@loafbook/core/calendar';

import { MAX_JOURNAL_PAGES } from '@/sync/rowCache';

import { ReplicaFixture } from './replicaFixture';

describe('a crash between any two writes', () => {
  const savePage = (fixture: ReplicaFixture) => fixture.replica.savePage(fixture.acceptRecords(2));
  const saveSnapshot = (fixture: ReplicaFixture) =>
    fixture.replica.saveSnapshot(fixture.buildSnapshot(fixture.acceptRecords(2).acknowledgedIds));

  test.each([
    { name: 'a page', save: savePage, journalPageCount: 0 },
    { name: 'a snapshot', save: saveSnapshot, journalPageCount: 2 },
    { name: 'a compaction', save: savePage, journalPageCount: MAX_JOURNAL_PAGES - 1 },
  ])('of $name keeps every sale once and the receipts gapless', async (scenario) => {
    let writeCount = 0;
    for (let hasCrashed = true; hasCrashed; writeCount += 1) {
      const fixture = await ReplicaFixture.create();
      for (let index = 0; index < scenario.journalPageCount; index += 1) {
        await fixture.replica.savePage(fixture.buildUnrelatedPage());
      }
      for (const units of [1, 2, 4]) await fixture.submitSale(units);

      fixture.storage.failAfterWrites(writeCount);
      await scenario.save(fixture).catch(fixture.environment.reportError);
      hasCrashed = fixture.storage.hasFailed;
      await fixture.restartReplica();
      await fixture.submitSale(8);

      expect(fixture.getLoafCount()).toBe(35);
      const sales = fixture.getBooks().listRows('sale');
      expect(sales.map((sale) => sale.receiptNumber!.at(-1)).sort()).toEqual(['1', '2', '3', '4']);
    }
    expect(writeCount).toBeGreaterThan(4);
  });
});

describe('stored data', () => {
  let fixture: ReplicaFixture;
  beforeEach(async () => {
    fixture = await ReplicaFixture.create();
    await fixture.submitSale(1);
    await fixture.submitSale(2);
    await fixture.replica.savePage(fixture.buildUnrelatedPage());
    await fixture.replica.savePage(fixture.buildUnrelatedPage());
  });

  test.each([
    ['is not JSON', '{"version":1,'],
    ['has an unknown format version', '{"version":2,"value":{}}'],
    ['does not match its schema', '{"version":1,"value":{}}'],
  ])('a queued record that %s is quarantined intact', async (_description, text) => {
    fixture.getStoredValues('queue').set(fixture.listStoredKeys('queue', /^record/)[0]!, text);
    await fixture.restartReplica();

    expect(fixture.state.quarantinedCount).toBe(1);
    expect(fixture.state.pendingRecords).toHaveLength(1);
    expect([...fixture.getStoredValues('queue').values()]).toContain(text);
  });

  test.each([/manifest/, /chunk/, /journal/])(
    'a damaged cache value matching %s requires a snapshot and keeps the queue',
    async (pattern) => {
      fixture.getStoredValues('cache').set(fixture.listStoredKeys('cache', pattern)[0]!, '{');
      await fixture.restartReplica();

      expect(fixture.state.view).toBeNull();
      expect(fixture.replica.getPullCursor()).toBeUndefined();
      expect(fixture.state.pendingRecords).toHaveLength(2);
    }
  );

  test('a gap in the journal requires a snapshot', async () => {
    fixture.getStoredValues('cache').delete(fixture.listStoredKeys('cache', /journal/)[0]!);
    await fixture.restartReplica();

    expect(fixture.state.view).toBeNull();
  });

  test('a cache that predates a row kind stays usable and requests a snapshot', async () => {
    const values = fixture.getStoredValues('cache');
    values.set('manifest', values.get('manifest')!.replace('"outlet",', ''));
    await fixture.restartReplica();

    expect(fixture.getLoafCount()).toBe(47);
    expect(fixture.replica.getPullCursor()).toBeUndefined();
  });

  test('an empty page writes nothing and keeps the same view', async () => {
    const { view } = fixture.state;
    fixture.storage.failAfterWrites(0);
    await fixture.replica.savePage({ changes: [], acknowledgedIds: [], cursor: 'later' });

    expect(fixture.state.view).toBe(view);
  });
});

test('a clock correction before the first snapshot keeps the queue and reports no error', async () => {
  const fixture = await ReplicaFixture.create();
  await fixture.submitSale(1);
  fixture.getStoredValues('cache').clear();
  await fixture.restartReplica();
  const now = fixture.environment.getTime();

  await fixture.replica.updateClock({ startedAt: now, finishedAt: now, serverTime: now + HOUR_MS });

  expect(fixture.state.pendingRecords).toHaveLength(1);
});
