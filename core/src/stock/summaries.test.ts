import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { MemoryBooks } from '../books/memoryBooks';
import { addToStockLevel } from './movements';
import {
  listArchivedSummaries,
  listStockSummaries,
  restrictToOutlet,
  summarizeStock,
} from './summaries';
import type { Item } from './tables';

const bakery = new DoughBakery();
const flour = bakery.getRow('item', bakery.flourId);

function summarizeItems(...items: (Partial<Item> & { name: string; bagsPerOutlet?: number[] })[]) {
  const books = new MemoryBooks();
  for (const { bagsPerOutlet = [], ...fields } of items) {
    const itemId = fields.name;
    books.putRow('item', { ...flour, reorderLevel: fromBags(0), id: itemId, ...fields });
    bagsPerOutlet.forEach((bagCount, index) => {
      addToStockLevel(books, {
        itemId,
        outletId: String(index),
        isProduct: false,
        qty: fromBags(bagCount),
      });
    });
  }
  return listStockSummaries(books);
}

test('low stock comes first, then names regardless of case and accents', () => {
  const summaries = summarizeItems(
    { name: 'Sugar' },
    { name: 'Ẹyin' },
    { name: 'Yeast', reorderLevel: fromBags(1) },
    { name: 'flour' }
  );
  expect(summaries.map(({ item }) => item.name)).toEqual(['Yeast', 'Ẹyin', 'flour', 'Sugar']);
});

test('one negative outlet marks an item whose total is positive', () => {
  expect(summarizeItems({ name: 'Flour', bagsPerOutlet: [5, -1] })).toMatchObject([
    { qty: fromBags(4), isNegative: true },
  ]);
});

test('an archived item is listed only while it has stock', () => {
  const summaries = summarizeItems(
    { name: 'Flour', archived: true, bagsPerOutlet: [1] },
    { name: 'Sugar', archived: true }
  );
  expect(summaries.map(({ item }) => item.name)).toEqual(['Flour']);
});

test('an outlet has its own quantity and value', () => {
  const [summary] = summarizeItems({ name: 'Flour', bagsPerOutlet: [5, -1] });
  expect(restrictToOutlet(summary!, '0')).toMatchObject({
    qty: fromBags(5),
    value: fromNaira(300_000),
    isNegative: false,
  });
});

test('an outlet that never held the item has none of it', () => {
  expect(restrictToOutlet(summarizeStock(bakery.books, flour), 'other')).toMatchObject({
    qty: 0,
    value: 0,
  });
});

test('the archive lists an item that has no stock', () => {
  const books = new MemoryBooks();
  books.putRow('item', flour);
  books.putRow('item', { ...flour, id: 'archived', archived: true });
  expect(listArchivedSummaries(books)).toMatchObject([{ itemId: 'archived', qty: 0 }]);
});
