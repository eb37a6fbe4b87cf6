import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@loafbook/core/calendar';

import { createStockedBakery } from '../support/stockedBakery';
import { summarizeResults, type GetServer } from './context';

const OTHER_DEVICE = { deviceId: 'other-device' };

export function describeLateRecords(getServer: GetServer) {
  /** The owner's device has seen a stock of 10 loaves. */
  async function createSyncedBakery() {
    const bakery = await createStockedBakery(getServer(), 10);
    return { ...bakery, seen: (await bakery.owner.pullAll()).cursor };
  }

  function freezeClock() {
    const now = getServer().clock.now();
    jest.spyOn(getServer().clock, 'now').mockReturnValue(now);
    return now;
  }

  it('keeps and flags an oversale when another device changed the stock after seen', async () => {
    const { owner, createSale, seen } = await createSyncedBakery();
    await owner.saveRecords([createSale(8, OTHER_DEVICE)]);
    await owner.saveRecords([createSale(5, { seen })]);
    const flags = (await owner.pullAll()).books.listRows('reviewFlag');
    expect(flags).toMatchObject([{ reason: { code: 'oversold', qty: 3000 } }]);
  });

  it("refuses an oversale when the device had seen the other device's change", async () => {
    const { owner, createSale } = await createSyncedBakery();
    await owner.saveRecords([createSale(8, OTHER_DEVICE)]);
    const sale = createSale(5, { seen: (await owner.pullAll()).cursor });
    expect(summarizeResults(await owner.pushRecords([sale]))).toEqual(['insufficient_stock']);
  });

  it('refuses an oversale when only the same device changed the stock', async () => {
    const { owner, createSale, seen } = await createSyncedBakery();
    const results = await owner.pushRecords([createSale(8, { seen }), createSale(5, { seen })]);
    expect(summarizeResults(results)).toEqual(['accepted', 'insufficient_stock']);
  });

  it('refuses an oversale when another device changed a different row', async () => {
    const { owner, loafId, createSale, seen } = await createSyncedBakery();
    await owner.saveRecord('item.save', { itemId: loafId, name: 'Family loaf' }, OTHER_DEVICE);
    const results = await owner.pushRecords([createSale(11, { seen })]);
    expect(summarizeResults(results)).toEqual(['insufficient_stock']);
  });

  it("does not let a device's own records mask another device's change", async () => {
    const { owner, createSale, getLoafCount, seen } = await createSyncedBakery();
    await owner.saveRecords([createSale(6, OTHER_DEVICE)]);
    for (const units of [1, 2, 5]) await owner.saveRecords([createSale(units, { seen })]);
    expect(await getLoafCount()).toBe(-4);
  });

  it('treats an invalid seen as having seen nothing', async () => {
    const { owner, createSale } = await createSyncedBakery();
    const sales = [createSale(8, OTHER_DEVICE), createSale(5, { seen: 'corrupt' })];
    expect(summarizeResults(await owner.pushRecords(sales))).toEqual(['accepted', 'accepted']);
  });

  it('corrects a wrong device clock by sentAt', async () => {
    const { owner, createSale } = await createSyncedBakery();
    const now = freezeClock();
    const deviceNow = now - 400 * DAY_MS;
    const sale = createSale(1, { at: toInstant(deviceNow - HOUR_MS) });
    await owner.pushRecords([sale], toInstant(deviceNow));

    const { books } = await owner.pullAll();
    expect(books.getRow('sale', sale.id)?.createdAt).toBe(toInstant(now - HOUR_MS));
  });

  it('dates a record no earlier than its seen cursor', async () => {
    const seenAt = freezeClock();
    const { owner, createSale, seen } = await createSyncedBakery();
    jest.spyOn(getServer().clock, 'now').mockReturnValue(seenAt + MINUTE_MS);
    const sale = createSale(1, { at: toInstant(seenAt - DAY_MS), seen });
    await owner.saveRecords([sale]);

    const { books } = await owner.pullAll();
    expect(books.getRow('sale', sale.id)?.createdAt).toBe(toInstant(seenAt));
  });
}
