import { DAY_MS, toInstant } from '@loafbook/core/calendar';

import { createCreditBakery } from '../support/creditBakery';
import { fromNaira } from '../support/testBakery';
import { summarizeResults, type GetServer } from './context';

const OTHER_DEVICE = { deviceId: 'other-device' };

export function describeCreditAndReturns(getServer: GetServer) {
  it('refuses the return that would exceed the sale', async () => {
    const { owner, createSale, createReturn, getLoafCount } = await createCreditBakery(getServer());
    const sale = createSale(5);
    await owner.saveRecords([sale, createReturn(sale.id, 2), createReturn(sale.id, 2)]);
    const results = await owner.pushRecords([createReturn(sale.id, 2)]);

    expect(summarizeResults(results)).toEqual(['over_return']);
    expect(await getLoafCount()).toBe(49);
  });

  it("keeps and flags an over-return from a device that had not seen another's return", async () => {
    const { owner, createSale, createReturn, listFlagReasons } =
      await createCreditBakery(getServer());
    const sale = createSale(5);
    await owner.saveRecords([sale]);
    const { cursor: seen } = await owner.pullAll();
    await owner.saveRecords([createReturn(sale.id, 4, OTHER_DEVICE)]);
    await owner.saveRecords([createReturn(sale.id, 3, { seen })]);

    expect(await listFlagReasons()).toMatchObject([{ code: 'over_return', excessUnits: 2 }]);
  });

  it("refuses an over-return from a device that had seen another's return", async () => {
    const { owner, createSale, createReturn } = await createCreditBakery(getServer());
    const sale = createSale(5);
    await owner.saveRecords([sale, createReturn(sale.id, 4, OTHER_DEVICE)]);
    const { cursor: seen } = await owner.pullAll();
    const results = await owner.pushRecords([createReturn(sale.id, 3, { seen })]);

    expect(summarizeResults(results)).toEqual(['over_return']);
  });

  it('holds the excess as a refund due when two devices collect one debt', async () => {
    const { owner, createCreditSale, createRepayment, getCustomer } =
      await createCreditBakery(getServer());
    await owner.saveRecords([createCreditSale(4)]);
    const { cursor: seen } = await owner.pullAll();
    await owner.saveRecords([createRepayment(3000, OTHER_DEVICE)]);
    await owner.saveRecords([createRepayment(3000, { seen })]);

    expect(await getCustomer()).toMatchObject({ balance: 0, refundDue: fromNaira(2000) });
  });

  it('puts only recent repayments in a snapshot', async () => {
    const { owner, createCreditSale, createRepayment } = await createCreditBakery(getServer());
    const at = toInstant(getServer().clock.now() - 20 * DAY_MS);
    await owner.saveRecords([
      createCreditSale(4, { at }),
      createRepayment(100, { at }),
      createRepayment(200),
    ]);

    expect((await owner.pullAll()).books.listRows('payment')).toMatchObject([
      { amount: fromNaira(200) },
    ]);
  });
}
