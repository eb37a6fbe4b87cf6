import { fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = bakery.addProduct();
  bakery.receiveStock(itemId, fromUnits(10), fromNaira(600));
});

function buildSplitSale(cash: number, transfer: number, card: number) {
  const payments = [
    { method: 'cash' as const, amount: fromNaira(cash) },
    { method: 'transfer' as const, amount: fromNaira(transfer) },
    { method: 'card' as const, amount: fromNaira(card) },
  ];
  return { ...bakery.buildSale(itemId, 1), payments };
}

describe('payments', () => {
  test('a split that adds up to the kobo is accepted', () => {
    bakery.submitRecord('sale.make', buildSplitSale(333.33, 333.33, 333.34));
    expect(bakery.getProfit().cashIn).toBe(fromNaira(1000));
  });

  test('a split that is one kobo short is refused', () => {
    expect(bakery.getRefusal('sale.make', buildSplitSale(333.33, 333.33, 333.33))).toEqual({
      code: 'payments_mismatch',
      total: 100_000,
      paid: 99_999,
    });
  });

  test('a zero part writes no payment', () => {
    bakery.submitRecord('sale.make', buildSplitSale(0, 1000, 0));
    expect(bakery.listRows('payment')).toMatchObject([{ method: 'transfer' }]);
  });

  test('change is not takings', () => {
    bakery.submitRecord('sale.make', { ...bakery.buildSale(itemId, 1), cashTendered: 200_000 });
    expect(bakery.getProfit().cashIn).toBe(fromNaira(1000));
  });

  test('less cash tendered than the cash part is refused', () => {
    const sale = { ...buildSplitSale(500, 500, 0), cashTendered: fromNaira(499) };
    expect(bakery.getRefusal('sale.make', sale)?.code).toBe('tender_too_low');
  });
});

describe('stock', () => {
  test('a sale deducts its units', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 3), { role: 'cashier' });
    expect(bakery.getStock(itemId)).toBe(fromUnits(7));
  });

  test('a sale beyond stock is refused', () => {
    expect(bakery.getRefusal('sale.make', bakery.buildSale(itemId, 11))).toMatchObject({
      code: 'insufficient_stock',
      available: fromUnits(10),
    });
  });

  test('a late sale beyond stock takes it negative', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 12), { isLate: true });
    expect(bakery.getStock(itemId)).toBe(fromUnits(-2));
  });

  test('a late sale beyond stock is flagged with the excess', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 12), { isLate: true });
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'oversold', qty: fromUnits(2) }]);
  });

  test('an overridden sale beyond stock stops at zero', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 12), { override: 'Run not entered' });
    expect(bakery.getStock(itemId)).toBe(0);
  });

  test('a cashier cannot sell at another outlet', () => {
    const sale = { ...bakery.buildSale(itemId, 1), outletId: bakery.addOutlet('shop') };
    expect(bakery.getRefusal('sale.make', sale, { role: 'cashier' })?.code).toBe('wrong_outlet');
  });
});

describe('cost of goods', () => {
  test('a later cost leaves past profit unchanged', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 10));
    bakery.receiveStock(itemId, fromUnits(10), fromNaira(750));
    expect(bakery.getProfit().grossProfit).toBe(fromNaira(4000));
  });

  test('a late sale takes the cost in force when it was made', () => {
    const at = bakery.advanceClock();
    bakery.receiveStock(itemId, fromUnits(10), fromNaira(750));
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 1), { at });
    expect(bakery.getProfit().cogs).toBe(fromNaira(600));
  });

  test('a sale dated before any cost takes the first', () => {
    bakery.receiveStock(itemId, fromUnits(10), fromNaira(750));
    const at = '2020-01-01T00:00:00.000Z';
    bakery.submitRecord('sale.make', bakery.buildSale(itemId, 1), { at });
    expect(bakery.getProfit().cogs).toBe(fromNaira(600));
  });

  test('a product without a cost is stamped as unknown', () => {
    bakery.submitRecord('sale.make', bakery.buildSale(bakery.addProduct(), 1), { isLate: true });
    expect(bakery.listRows('saleLine')).toMatchObject([{ unitCost: null, cost: 0 }]);
  });
});

test('a van sale needs a trip', () => {
  expect(
    bakery.getRefusal('sale.make', { ...bakery.buildSale(itemId, 1), mode: 'van' })?.code
  ).toBe('trip_required');
});
