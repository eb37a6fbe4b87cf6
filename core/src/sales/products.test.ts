import { TestBakery } from '@loafbook/test/support/testBakery';

import { listTillProducts, rankUsualProducts } from './products';

let bakery: TestBakery;
let pieId: string;
beforeEach(() => {
  bakery = new TestBakery();
  bakery.addMaterial();
  pieId = bakery.addProduct({ name: 'Pie' });
  bakery.addProduct({ name: 'Éclair' });
  bakery.addProduct({ name: 'bun' });
});

const listNames = (pinnedIds?: string[]) =>
  listTillProducts(bakery.books, pinnedIds).map((item) => item.name);

const archivePie = () =>
  bakery.books.putRow('item', { ...bakery.getRow('item', pieId), archived: true });

test('sorts products by name, ignoring case and accents', () => {
  expect(listNames()).toEqual(['bun', 'Éclair', 'Pie']);
});

test('lists pinned products before the others', () => {
  expect(listNames([pieId])).toEqual(['Pie', 'bun', 'Éclair']);
});

test('omits an archived product', () => {
  archivePie();
  expect(listNames()).toEqual(['bun', 'Éclair']);
});

test('keeps an archived product while it is pinned', () => {
  archivePie();
  expect(listNames([pieId])).toEqual(['Pie', 'bun', 'Éclair']);
});

test('ranks products by their number of sales, not by units', () => {
  const loafId = bakery.addProduct({ name: 'Loaf' });
  bakery.receiveStock(loafId, 100_000, 100);
  bakery.receiveStock(pieId, 100_000, 100);
  bakery.submitRecord('sale.make', bakery.buildSale(loafId, 50));
  bakery.submitRecord('sale.make', bakery.buildSale(pieId, 1));
  bakery.submitRecord('sale.make', bakery.buildSale(pieId, 1));
  expect(rankUsualProducts(bakery.buildVisibleBooks('cashier'), bakery.outletId)).toEqual([
    pieId,
    loafId,
  ]);
});
