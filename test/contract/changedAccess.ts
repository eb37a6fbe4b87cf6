// Records that were queued before their author was deactivated or given another role.
import { MINUTE_MS } from '@loafbook/core/calendar';
import { LIMITS } from '@loafbook/core/limits';
import type { RecordData } from '@loafbook/core/records/registry';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { summarizeResults, type GetServer } from './context';

const NOT_A_MEMBER = { status: 403, code: 'not_a_member' };

export function describeChangedAccess(getServer: GetServer) {
  async function createShop() {
    const bakery = await createStockedBakery(getServer());
    const cashier = await inviteMember(getServer(), bakery.owner, 'cashier');
    const sale = bakery.createSale(2, { offline: true, deviceId: cashier.deviceId });
    getServer().clock.advanceTime(MINUTE_MS);
    const updateCashier = (edit: Omit<RecordData<'member.update'>, 'memberId'>) =>
      bakery.owner.saveRecord('member.update', { memberId: cashier.identity.memberId, ...edit });
    return { ...bakery, cashier, sale, updateCashier };
  }

  async function createShopWithDeactivatedCashier() {
    const shop = await createShop();
    await shop.updateCashier({ active: false });
    return shop;
  }

  function lowerLimit(name: keyof typeof LIMITS, value: number) {
    jest.replaceProperty(LIMITS as Record<keyof typeof LIMITS, number>, name, value);
  }

  it('keeps and flags a sale made before a change of role', async () => {
    const { owner, cashier, sale, updateCashier, getLoafCount } = await createShop();
    await updateCashier({ role: 'production' });
    await cashier.saveRecords([sale]);

    expect(await getLoafCount()).toBe(48);
    expect((await owner.pullAll()).books.listRows('reviewFlag')).toMatchObject([
      { recordId: sale.id, reason: { code: 'former_access', role: 'cashier' } },
    ]);
  });

  it('refuses a sale made after a change of role', async () => {
    const { cashier, createSale, updateCashier } = await createShop();
    await updateCashier({ role: 'production' });
    const results = await cashier.pushRecords([createSale(1, { offline: true })]);
    expect(summarizeResults(results)).toEqual(['forbidden']);
  });

  it("holds a deactivated member's sale out of the books", async () => {
    const { cashier, sale, getLoafCount } = await createShopWithDeactivatedCashier();
    expect(summarizeResults(await cashier.pushRecords([sale]))).toEqual(['member_deactivated']);
    expect(await getLoafCount()).toBe(50);
  });

  it('reveals no stock to a deactivated member through a refusal', async () => {
    const { cashier, createSale } = await createShopWithDeactivatedCashier();
    const results = await cashier.pushRecords([createSale(51)]);
    expect(summarizeResults(results)).toEqual(['member_deactivated']);
  });

  it('applies a held sale once, under its author, device and time', async () => {
    const { owner, cashier, sale, getLoafCount } = await createShopWithDeactivatedCashier();
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await cashier.pushRecords([sale]);
      await owner.saveRecord('review.accept', { rejectionId: sale.id });
    }

    expect(await getLoafCount()).toBe(48);
    expect((await owner.pullAll()).books.listRows('sale')).toMatchObject([
      { id: sale.id, userId: cashier.identity.userId, deviceId: sale.deviceId, createdAt: sale.at },
    ]);
  });

  it.each(['heldRecords', 'heldDataLength'] as const)(
    'refuses a whole push that exceeds %s',
    async (limitName) => {
      const { owner, cashier, createSales } = await createShopWithDeactivatedCashier();
      lowerLimit(limitName, 1);
      await expect(cashier.pushRecords(createSales(2))).rejects.toMatchObject(NOT_A_MEMBER);
      expect((await owner.pullAll()).books.listRows('rejection')).toEqual([]);
    }
  );

  it('counts dismissed records towards the held limit', async () => {
    const { owner, cashier, sale, createSales } = await createShopWithDeactivatedCashier();
    lowerLimit('heldRecords', 1);
    await cashier.pushRecords([sale]);
    await owner.saveRecord('review.dismiss', { rejectionId: sale.id });
    await expect(cashier.pushRecords(createSales(1))).rejects.toMatchObject(NOT_A_MEMBER);
  });

  it('resets the held limit at each deactivation', async () => {
    const { cashier, createSales, updateCashier } = await createShopWithDeactivatedCashier();
    lowerLimit('heldRecords', 1);
    await cashier.pushRecords(createSales(1));
    await updateCashier({ active: true });
    await updateCashier({ active: false });
    const results = await cashier.pushRecords(createSales(1));
    expect(summarizeResults(results)).toEqual(['member_deactivated']);
  });
}
