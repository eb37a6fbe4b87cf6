import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { groupDeliveries, listSendableItems } from './deliveries';

let bakery: ShopBakery;
let shopId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  shopId = bakery.addOutlet('shop');
  bakery.submitRecord('dispatch.send', {
    fromOutletId: bakery.outletId,
    toOutletId: shopId,
    lines: [{ itemId: bakery.loafId, qty: fromUnits(30) }],
  });
});

test('a dispatch is in transit for its sender at the source', () => {
  expect(
    groupDeliveries(bakery.books, bakery.getMember('owner'), bakery.outletId).inTransit
  ).toHaveLength(1);
});

test('a dispatch is incoming for its sender at the destination', () => {
  expect(groupDeliveries(bakery.books, bakery.getMember('owner'), shopId).incoming).toHaveLength(1);
});

test.each([
  ['storekeeper', true],
  ['cashier', false],
] as const)('materials are sendable by role %s: %s', (role, expected) => {
  const { outletId } = bakery;
  const itemId = bakery.addMaterial({ name: 'Rye' });
  bakery.submitRecord('stock.receive', {
    outletId,
    lines: [{ itemId, qty: fromBags(1), costPerPurchaseUnit: fromNaira(60_000) }],
  });
  const items = listSendableItems(bakery.books, bakery.getMember(role), outletId);
  expect(items.some(({ id }) => id === itemId)).toBe(expected);
});
