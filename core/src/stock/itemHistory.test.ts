import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { listAppliedCosts, listItemChanges } from './itemHistory';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

function listCosts(itemId: string) {
  return listAppliedCosts(bakery.books.findRows('costVersion', 'itemId', itemId));
}

function listChanges(itemId: string) {
  return listItemChanges(bakery.books, itemId, listCosts(itemId));
}

test('a receipt at a new cost is logged with the cost before it', () => {
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(66_000));
  expect(listChanges(bakery.flourId)[0]).toMatchObject({
    field: 'cost',
    value: { unitCost: { amount: fromNaira(66_000) } },
    previousValue: { unitCost: { amount: fromNaira(60_000) } },
  });
});

test('a receipt at the same cost is not a change', () => {
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(60_000));
  expect(listChanges(bakery.flourId)).toHaveLength(1);
});

test('a new price is logged with its author', () => {
  bakery.submitRecord('item.save', { itemId: bakery.bunId, retailPrice: fromNaira(250) });
  expect(listChanges(bakery.bunId)[0]).toMatchObject({
    field: 'retailPrice',
    value: fromNaira(250),
    previousValue: fromNaira(200),
    userId: bakery.getMember('owner').userId,
  });
});

test('a new factor leaves earlier costs as they were', () => {
  const earlierCosts = listCosts(bakery.flourId);
  bakery.submitRecord('item.save', { itemId: bakery.flourId, factor: fromBags(0.5) });
  expect(listCosts(bakery.flourId)).toMatchObject([
    ...earlierCosts,
    { unitCost: { amount: fromNaira(60_000), qty: fromBags(0.5) } },
  ]);
});

test('a typed cost that a recipe outranks is left out', () => {
  bakery.submitRecord('item.save', { itemId: bakery.bunId, costPerPurchaseUnit: fromNaira(5) });
  expect(listCosts(bakery.bunId).at(-1)?.source).toBe('recipe');
});
