import { randomUUID } from 'node:crypto';

import { fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

import { previewOverride } from './applyRecord';
import { deriveApprovalKey, signApproval } from './approval';
import { getOverride, listApprovers } from './override';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = bakery.addProduct();
});

test('a preview lists every refusal that an override would waive', () => {
  const data = bakery.buildSale(itemId, 2);
  bakery.submitRecord('item.save', { itemId, retailPrice: fromNaira(1200) });
  const record = { id: randomUUID(), deviceId: 'till', type: 'sale.make', data };
  const options = { bakeryId: bakery.id, author: bakery.getMember('cashier') };

  expect(
    previewOverride(bakery.books, { ...record, at: bakery.advanceClock() }, options)
  ).toMatchObject([
    { code: 'price_mismatch', listedPrice: fromNaira(1200) },
    { code: 'insufficient_stock', available: 0, required: fromUnits(2) },
  ]);
});

test('only active Owners and Managers are approvers', () => {
  bakery.books.putRow('member', { ...bakery.getMember('manager'), active: false });
  expect(listApprovers(bakery.books)).toEqual([bakery.getMember('owner')]);
});

function buildRecord(data: unknown) {
  return { id: randomUUID(), deviceId: 'till', type: 'sale.make', at: bakery.advanceClock(), data };
}

test('a preview offers no override for a record that would be refused anyway', () => {
  const unpaidSale = { ...bakery.buildSale(itemId, 2), payments: [] };
  const options = { bakeryId: bakery.id, author: bakery.getMember('cashier') };
  expect(previewOverride(bakery.books, buildRecord(unpaidSale), options)).toEqual([]);
});

describe("a cashier's record that a Manager approved", () => {
  function getApprovedOverride() {
    const cashier = bakery.getMember('cashier');
    const record = { ...buildRecord(bakery.buildSale(itemId, 2)), override: 'Just baked' };
    const approval = signApproval(
      deriveApprovalKey(bakery.getMember('manager').userId, 'token'),
      cashier.id,
      record
    );
    return getOverride(bakery.books, { ...record, approval }, cashier);
  }

  test("is overridden in the Manager's name", () => {
    expect(getApprovedOverride()?.approvedBy).toBe(bakery.getMember('manager').userId);
  });

  test('is refused if the Manager has been demoted since', () => {
    bakery.submitRecord('member.update', {
      memberId: bakery.getMember('manager').id,
      role: 'cashier',
    });
    expect(getApprovedOverride).toThrow("not an active Manager's signature");
  });
});
