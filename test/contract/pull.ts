import { MINUTE_MS } from '@loafbook/core/calendar';
import { deleteExpiredData, LOG_RETENTION_MS } from '@loafbook/server/cleanup';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import { startLongPoll } from '../support/longPoll';
import { createBakeRecords, createStockedBakery, updateMember } from '../support/stockedBakery';
import { listIds, type GetServer } from './context';

export function describePull(getServer: GetServer) {
  it('acknowledges accepted and rejected records to their author only', async () => {
    const { owner, createSale } = await createStockedBakery(getServer(), 2);
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const [ownerSnapshot, cashierSnapshot] = [await owner.pullAll(), await cashier.pullAll()];
    const [sale, oversale] = [createSale(1), createSale(9)];
    await cashier.pushRecords([sale, oversale]);

    const cashierPage = await cashier.pullPage({ since: cashierSnapshot.cursor });
    const ownerPage = await owner.pullPage({ since: ownerSnapshot.cursor });
    expect(cashierPage.changes.filter(({ kind }) => kind === 'acknowledgement')).toMatchObject([
      { id: sale.id, row: { status: 'accepted' } },
      { id: oversale.id, row: { status: 'rejected' } },
    ]);
    expect(listIds(ownerPage.changes, 'acknowledgement')).toEqual([]);
  });

  it('sends the same rows through the log as in a snapshot', async () => {
    const bakery = await createStockedBakery(getServer());
    const { owner, createSale, createExpense } = bakery;
    const { cursor } = await owner.pullAll();
    await owner.saveRecords([...createBakeRecords(bakery), createSale(2), createExpense()]);

    const { changes } = await owner.pullAll({ since: cursor });
    const rowChanges = changes.filter(({ kind }) => kind !== 'acknowledgement');
    expect((await owner.pullAll()).changes).toEqual(expect.arrayContaining(rowChanges));
    expect(JSON.stringify(changes)).not.toContain('revision');
  });

  it('sends a removed row as null', async () => {
    const bakery = await createStockedBakery(getServer());
    const { owner, loafId } = bakery;
    await owner.saveRecords(createBakeRecords(bakery));
    const line = (await owner.pullAll()).books.listRows('recipeLine')[0]!;
    const outputs = [{ itemId: loafId, expectedUnits: 50 }];
    const recipe = { recipeId: line.recipeId, name: 'Dough', batchLabel: '1 mix', outputs };
    await owner.saveRecord('recipe.save', { ...recipe, lines: [line, line] });
    const { cursor } = await owner.pullAll();
    await owner.saveRecord('recipe.save', { ...recipe, lines: [line] });

    const { changes } = await owner.pullAll({ since: cursor });
    expect(changes.filter(({ row }) => row === null)).toMatchObject([{ kind: 'recipeLine' }]);
    expect((await owner.pullAll()).books.listRows('recipeLine')).toEqual([line]);
  });

  it('keeps costs, recipes and finance from a cashier in the log and in a snapshot', async () => {
    const bakery = await createStockedBakery(getServer());
    const { owner, createSale, createExpense } = bakery;
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const { cursor } = await cashier.pullAll();
    await owner.saveRecords([...createBakeRecords(bakery), createSale(2), createExpense()]);

    for (const { changes } of [await cashier.pullAll({ since: cursor }), await cashier.pullAll()]) {
      expect(listIds(changes, 'saleLine')).toHaveLength(1);
      expect(JSON.stringify(changes)).not.toMatch(/"(unit)?cost|cogs|Flour|Dough|Diesel|runId/i);
    }
  });

  it('pages a backlog without splitting a record', async () => {
    const { owner, createSales } = await createStockedBakery(getServer(), 500);
    const { cursor } = await owner.pullAll();
    const sales = createSales(500);
    await owner.saveRecords(sales);
    const { pages, changes } = await owner.pullAll({ since: cursor });

    expect(listIds(changes, 'sale')).toEqual(sales.map(({ id }) => id));
    expect(pages[0]!.backlog).toBe(500 - listIds(pages[0]!.changes, 'sale').length);
    for (const page of pages) {
      const saleIds = listIds(page.changes, 'sale');
      expect(listIds(page.changes, 'acknowledgement')).toEqual(saleIds);
      expect(listIds(page.changes, 'payment')).toHaveLength(saleIds.length);
    }
  });

  it('delivers every sale of concurrent writers exactly once', async () => {
    const { owner, createSale } = await createStockedBakery(getServer(), 80);
    let { cursor } = await owner.pullAll();
    const writers = Array.from({ length: 8 }, async () => {
      for (let index = 0; index < 10; index += 1) await owner.saveRecords([createSale(1)]);
    });
    const saleIds: string[] = [];
    while (saleIds.length < 80) {
      const page = await owner.pullPage({ since: cursor, wait: 120 });
      saleIds.push(...listIds(page.changes, 'sale'));
      cursor = page.cursor;
    }
    await Promise.all(writers);
    expect(new Set(saleIds).size).toBe(80);
  });

  it("answers a corrupt cursor or another bakery's with a snapshot", async () => {
    const [own, other] = [await createBakery(getServer()), await createBakery(getServer())];
    const { cursor } = await own.owner.pullAll();
    for (const since of ['', '0', '\0', `${cursor}A`, (await other.owner.pullAll()).cursor]) {
      const page = await own.owner.pullPage({ since });
      expect([page.reset, listIds(page.changes, 'bakery')]).toEqual([true, [own.bakeryId]]);
    }
  });

  it('answers with a snapshot after each change of role', async () => {
    const { owner, createExpense } = await createStockedBakery(getServer());
    await owner.saveRecords([createExpense()]);
    const member = await inviteMember(getServer(), owner, 'cashier');
    const { cursor } = await member.pullAll();
    await updateMember(getServer(), member, { role: 'manager' });
    const asManager = await member.pullPage({ since: cursor });
    await updateMember(getServer(), member, { role: 'cashier' });
    const asCashier = await member.pullPage({ since: asManager.cursor });

    expect([asManager.reset, listIds(asManager.changes, 'expense').length]).toEqual([true, 1]);
    expect([asCashier.reset, listIds(asCashier.changes, 'expense').length]).toEqual([true, 0]);
  });

  it('omits a role that was given and taken back between two pulls', async () => {
    const { owner, createSales } = await createStockedBakery(getServer(), 500);
    const member = await inviteMember(getServer(), owner, 'cashier');
    const { cursor } = await member.pullAll();
    await updateMember(getServer(), member, { role: 'manager' });
    await owner.saveRecords(createSales(300));
    await updateMember(getServer(), member, { role: 'cashier' });
    const firstPage = await member.pullPage({ since: cursor });

    expect(firstPage.more).toBe(true);
    expect(listIds(firstPage.changes, 'member')).toEqual([]);
  });

  it('answers with a snapshot only those cursors that need a pruned log entry', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const { cursor: oldCursor } = await owner.pullAll();
    await owner.saveRecords([createSale(1)]);
    const { cursor: currentCursor } = await owner.pullAll();
    getServer().clock.advanceTime(LOG_RETENTION_MS + MINUTE_MS);
    await deleteExpiredData(getServer());
    await owner.saveRecords([createSale(1)]);

    expect((await owner.pullPage({ since: oldCursor })).reset).toBe(true);
    expect((await owner.pullPage({ since: currentCursor })).reset).toBeUndefined();
  });

  it('ends a long poll with the same cursor when nothing changes', async () => {
    const { owner } = await createBakery(getServer());
    const { cursor } = await owner.pullAll();
    const page = await owner.pullPage({ since: cursor, wait: 0.05 });
    expect(page).toMatchObject({ changes: [], cursor, more: false });
  });

  it('holds a long poll through hidden changes until a visible one', async () => {
    const { owner, createSale, createExpense } = await createStockedBakery(getServer());
    const poll = await startLongPoll(
      getServer(),
      await inviteMember(getServer(), owner, 'cashier')
    );
    await owner.saveRecords([createExpense()]);
    const sale = createSale(1);
    await owner.saveRecords([sale]);
    expect(listIds((await poll.response).changes, 'sale')).toEqual([sale.id]);
  });

  it('sends nothing to a long poll whose token was revoked during the wait', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const poll = await startLongPoll(getServer(), cashier);
    await cashier.post('/auth/sign-out');
    await owner.saveRecords([createSale(1)]);
    await expect(poll.response).rejects.toMatchObject({ code: 'invalid_token' });
  });
}
