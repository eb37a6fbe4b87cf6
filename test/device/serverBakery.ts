// A bakery on the real server, with 50 loaves at ₦1,000 and flour that is out of stock.
import { randomUUID } from 'node:crypto';

import type { Books } from '@loafbook/core/books/books';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import type { RecordData } from '@loafbook/core/records/registry';
import { getTotalStock } from '@loafbook/core/stock/levels';

import { createBakery, type ApiServer } from '../../dev/api/accounts';
import { fromBags, fromNaira, fromUnits } from '../support/testBakery';

export type ServerBakery = Awaited<ReturnType<typeof createServerBakery>>;

export async function createServerBakery(server: ApiServer) {
  const { owner, outletId } = await createBakery(server);
  const [loafId, flourId] = [randomUUID(), randomUUID()];
  const unitPrice = fromNaira(1000);
  const buildReceipt = (itemId: string, qty: number) => ({
    outletId,
    lines: [{ itemId, qty, costPerPurchaseUnit: fromNaira(600) }],
  });
  await owner.saveRecords([
    owner.createRecord('item.save', {
      itemId: loafId,
      name: 'Loaf',
      category: 'finished',
      recipeUnit: 'piece',
      purchaseUnit: 'piece',
      factor: fromUnits(1),
      retailPrice: unitPrice,
    }),
    owner.createRecord('item.save', {
      itemId: flourId,
      name: 'Flour',
      category: 'raw',
      recipeUnit: 'g',
      purchaseUnit: 'bag',
      factor: fromBags(1),
    }),
    owner.createRecord('stock.receive', buildReceipt(loafId, fromUnits(50))),
  ]);

  return {
    owner,
    outletId,
    loafId,
    flourId,
    buildReceipt,
    buildSale: (units: number): RecordData<'sale.make'> => ({
      outletId,
      mode: 'retail',
      lines: [{ itemId: loafId, units, unitPrice }],
      payments: [{ method: 'cash', amount: units * unitPrice }],
    }),
    countLoaves: (books: Books) => convertQuantityToUnits(getTotalStock(books, loafId)),
    fetchBooks: async () => (await owner.pullAll()).books,
  };
}
