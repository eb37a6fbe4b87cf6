import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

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
