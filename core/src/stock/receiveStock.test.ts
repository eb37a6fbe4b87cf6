import { fromBags, fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

import { buildStockReport } from './valuation';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = bakery.addMaterial();
});

test('two bags at ₦60,000 are worth ₦120,000', () => {
  bakery.receiveStock(itemId, fromBags(2), fromNaira(60_000));
  expect(buildStockReport(bakery.books).items).toEqual([
    {
      itemId,
      qty: fromBags(2),
      value: fromNaira(120_000),
      outlets: { [bakery.outletId]: fromBags(2) },
    },
  ]);
});

test('a receipt revalues the stock on hand', () => {
  bakery.receiveStock(itemId, fromBags(1), fromNaira(60_000));
  bakery.receiveStock(itemId, fromBags(1), fromNaira(66_000));
  expect(buildStockReport(bakery.books).totals.raw).toBe(fromNaira(132_000));
});

test('an older receipt that arrives last does not set the current cost', () => {
  const at = bakery.advanceClock();
  bakery.receiveStock(itemId, fromBags(1), fromNaira(66_000));
  bakery.receiveStock(itemId, fromBags(1), fromNaira(63_000), { at });
  expect(bakery.getRow('item', itemId).costPerPurchaseUnit).toBe(fromNaira(66_000));
});

test('a late receipt uses the factor in force when it was made', () => {
  const at = bakery.advanceClock();
  bakery.submitRecord('item.save', { itemId, factor: fromBags(0.5) });
  bakery.receiveStock(itemId, fromBags(1), fromNaira(63_000), { at });
  expect(bakery.getProfit().purchases).toBe(fromNaira(63_000));
});

test('opening stock is not a purchase', () => {
  const lines = [{ itemId, qty: fromBags(4), costPerPurchaseUnit: fromNaira(60_000) }];
  bakery.submitRecord('stock.receive', { outletId: bakery.outletId, opening: true, lines });
  expect(bakery.getProfit().purchases).toBe(0);
});

test('a supplier typed in another case is the same supplier', () => {
  const lines = [{ itemId, qty: fromBags(1), costPerPurchaseUnit: fromNaira(60_000) }];
  for (const supplier of ['City Mill', 'city  mill']) {
    bakery.submitRecord('stock.receive', { outletId: bakery.outletId, supplier, lines });
  }
  expect(bakery.listRows('movement').map((row) => row.supplier)).toEqual([
    'City Mill',
    'City Mill',
  ]);
});
