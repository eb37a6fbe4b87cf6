import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

import { MemoryBooks } from '../books/memoryBooks';
import type { Role } from '../permissions';
import { buildStockReport } from './valuation';
import {
  countUnpricedItems,
  groupLinesByOutlet,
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

test("a category's sum leaves out the other categories", () => {
  const bakery = new DoughBakery();
  bakery.startRun(0.5);
  expect(sumLines(listLines(bakery), 'raw')).toBe(fromNaira(90_000));
});

test('the outlet that holds the most value is listed first', () => {
  const bakery = new DoughBakery();
  const shopId = bakery.addOutlet('shop');
  const lines = [
    { itemId: bakery.flourId, qty: fromBags(3), costPerPurchaseUnit: fromNaira(60_000) },
  ];
  bakery.submitRecord('stock.receive', { outletId: shopId, lines });
  expect(groupLinesByOutlet(listLines(bakery)).map(([outletId]) => outletId)).toEqual([
    shopId,
    bakery.outletId,
  ]);
});

describe("production staff's books", () => {
  const bakery = new DoughBakery();
  bakery.startRun();
  const books = bakery.buildVisibleBooks('production');

  test('give lines without value', () => {
    expect(sumLines(listValuationLines(books, bakery.getMember('production')))).toBe(0);
  });

  test('give totals without value', () => {
    expect(buildStockReport(books).totals).toEqual({
      raw: 0,
      packaging: 0,
      finished: 0,
      inProduction: 0,
    });
  });
});

test("the server's line for an item that has not reached the device is not listed", () => {
  expect(listValuedItems(new MemoryBooks(), listLines(new DoughBakery()))).toEqual([]);
});
