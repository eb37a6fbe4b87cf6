import { randomUUID } from 'node:crypto';

import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';
import { VanBakery } from '@loafbook/test/support/vanBakery';

import {
  canManageDispatch,
  groupDeliveries,
  hasCountDifference,
  listDeliveryOutlets,
  listSendableItems,
} from './deliveries';

let bakery: VanBakery;
let shopId: string;
beforeEach(() => {
  bakery = new VanBakery();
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

const getDispatch = () => bakery.listRows('dispatch')[0]!;

test('an accepted dispatch is recent', () => {
  bakery.submitRecord('dispatch.accept', { dispatchId: getDispatch().id });
  expect(groupDeliveries(bakery.books, bakery.getMember('owner')).recent).toEqual([getDispatch()]);
});

test("only a van's load is incoming for its driver", () => {
  const id = bakery.loadVan(10);
  expect(groupDeliveries(bakery.books, bakery.getMember('driver')).incoming).toMatchObject([
    { id },
  ]);
});

test.each([
  ['owner', true],
  ['manager', true],
  ['storekeeper', false],
] as const)("whether the %s may manage the Owner's dispatch is %s", (role, expected) => {
  expect(canManageDispatch(bakery.getMember(role), getDispatch())).toBe(expected);
});

test('a dispatch in transit has no count difference', () => {
  expect(hasCountDifference(getDispatch())).toBe(false);
});

test('a dispatch that arrived short has a count difference', () => {
  const counts = [{ itemId: bakery.loafId, qty: fromUnits(29) }];
  bakery.submitRecord('dispatch.accept', { dispatchId: getDispatch().id, counts });
  expect(hasCountDifference(getDispatch())).toBe(true);
});

test('destinations are stores, then shops by name, and no van', () => {
  bakery.submitRecord('outlet.save', { outletId: randomUUID(), name: 'Agege', kind: 'shop' });
  expect(listDeliveryOutlets(bakery.books).map(({ name }) => name)).toEqual([
    'store',
    'Agege',
    'shop',
  ]);
});
