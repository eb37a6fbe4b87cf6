// A stocked bakery on the real server, plus flour and the record data that a device submits.
import { randomUUID } from 'node:crypto';

import type { Books } from '@loafbook/core/books/books';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import type { RecordData } from '@loafbook/core/records/registry';
import { getTotalStock } from '@loafbook/core/stock/levels';

import { createStockedBakery } from '../support/stockedBakery';
import { fromBags, fromNaira } from '../support/testBakery';
import type { TestServer } from '../support/testServer';

export type ServerBakery = Awaited<ReturnType<typeof createServerBakery>>;

export async function createServerBakery(server: TestServer) {
  const { owner, outletId, loafId, createSale } = await createStockedBakery(server);
  const flourId = randomUUID();
  const units = { recipeUnit: 'g', purchaseUnit: 'bag', factor: fromBags(1) } as const;
  await owner.saveRecord('item.save', {
    itemId: flourId,
    name: 'Flour',
    category: 'raw',
    ...units,
  });

  return {
    owner,
    flourId,
    buildReceipt: (itemId: string, qty: number) => ({
      outletId,
      lines: [{ itemId, qty, costPerPurchaseUnit: fromNaira(60_000) }],
    }),
    buildSale: (unitCount: number) => createSale(unitCount).data as RecordData<'sale.make'>,
    countLoaves: (books: Books) => convertQuantityToUnits(getTotalStock(books, loafId)),
    fetchBooks: async () => (await owner.pullAll()).books,
  };
}
