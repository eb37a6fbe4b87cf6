import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

import type { Role } from '../permissions';
import {
  countUnpricedItems,
  listValuationLines,
  listValuedItems,
  sumLines,
} from './valuationLines';

function listLines(bakery: TestBakery, role: Role = 'owner') {
  return listValuationLines(bakery.books, bakery.getMember(role));
}

test("an item's outlets add up to its value when each alone would round up", () => {
  const bakery = new TestBakery();
  const itemId = bakery.addMaterial({ name: 'Eggs', recipeUnit: 'piece', factor: fromUnits(30) });
  for (const outletId of [bakery.outletId, bakery.addOutlet('shop'), bakery.addOutlet('van')]) {
    const lines = [{ itemId, qty: fromUnits(10), costPerPurchaseUnit: fromNaira(4100) }];
    bakery.submitRecord('stock.receive', { outletId, lines });
  }
  expect(listLines(bakery).map(({ value }) => value)).toEqual(
    [1366.67, 1366.66, 1366.67].map(fromNaira)
  );
});

test("starting a run moves its cost to a line of its own at the run's outlet", () => {
  const bakery = new DoughBakery();
  bakery.startRun();
  expect(listLines(bakery)).toMatchObject([
    { category: 'raw', value: fromNaira(60_000) },
    { category: 'inProduction', outletId: bakery.outletId, value: fromNaira(60_000) },
  ]);
});

test('stock below zero lowers the total', () => {
  const bakery = new TestBakery();
  const loafId = bakery.addProduct({ costPerPurchaseUnit: fromNaira(600) });
  bakery.submitRecord('sale.make', bakery.buildSale(loafId, 2), { isLate: true });
  expect(sumLines(listLines(bakery))).toBe(fromNaira(-1200));
});

test('a storekeeper gets neither products nor dough', () => {
  const bakery = new DoughBakery();
  bakery.receiveStock(bakery.loafId, fromUnits(5), fromNaira(600));
  bakery.startRun();
  expect(listLines(bakery, 'storekeeper')).toMatchObject([{ itemId: bakery.flourId }]);
});

test('an archived item is valued while it has stock', () => {
  const bakery = new DoughBakery();
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  expect(listValuedItems(bakery.books, listLines(bakery))).toMatchObject([
    { item: { archived: true }, qty: fromBags(2), value: fromNaira(120_000) },
  ]);
});

test('only items with stock count as having no price', () => {
  const bakery = new TestBakery();
  const itemId = bakery.addProduct();
  bakery.addProduct({ name: 'Bun' });
  bakery.submitRecord('sale.make', bakery.buildSale(itemId, 1), { isLate: true });
  expect(countUnpricedItems(listValuedItems(bakery.books, listLines(bakery)))).toBe(1);
});
