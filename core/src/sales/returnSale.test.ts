import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

let bakery: ShopBakery;
let itemId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  itemId = bakery.loafId;
});

test('returns together cannot exceed the sale', () => {
  const saleId = bakery.sellLoaves(5);
  bakery.returnLoaves(saleId, 2);
  bakery.returnLoaves(saleId, 2);
  expect(() => bakery.returnLoaves(saleId, 2)).toThrow(/over_return.*returnableUnits: 1/);
});

test('a late return beyond the sale is flagged with the excess', () => {
  bakery.returnLoaves(bakery.sellLoaves(1), 3, {}, { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([{ code: 'over_return', itemId, excessUnits: 2 }]);
});

test('a return cannot itself be returned', () => {
  expect(() => bakery.returnLoaves(bakery.returnLoaves(bakery.sellLoaves(1), 1), 1)).toThrow(
    'over_return'
  );
});

test('a refund is at the price of the sale', () => {
  const saleId = bakery.sellLoaves(10, {
    mode: 'wholesale',
    customerId: bakery.customerId,
    lines: [{ itemId, units: 10, unitPrice: fromNaira(850) }],
    payments: buildPayments('cash', 8500),
  });
  bakery.submitRecord('item.save', { itemId, wholesalePrice: fromNaira(950) });
  bakery.returnLoaves(saleId, 2, { refunds: buildPayments('cash', 1700) });
  expect(bakery.getProfit().returns).toBe(fromNaira(1700));
});

test('a return takes the cost of the sale', () => {
  const saleId = bakery.sellLoaves(2);
  bakery.receiveStock(itemId, fromUnits(1), fromNaira(750));
  bakery.returnLoaves(saleId, 2);
  expect(bakery.getProfit().cogs).toBe(0);
});

test('partial returns of a discounted sale add up to what was paid', () => {
  const discount = { amount: fromNaira(1000), reason: 'Regular' };
  const saleId = bakery.sellLoaves(
    3,
    { discount, payments: buildPayments('cash', 2000) },
    { override: 'Regular' }
  );
  for (const naira of [666.67, 666.66, 666.67])
    bakery.returnLoaves(saleId, 1, { refunds: buildPayments('cash', naira) });
  expect(bakery.getProfit().revenue).toBe(0);
});

test('stale goods are wasted instead of restocked', () => {
  bakery.returnLoaves(bakery.sellLoaves(3), 3, {
    lines: [
      { itemId, units: 1 },
      { itemId, units: 2, stale: true },
    ],
  });
  expect(bakery.getStock(itemId)).toBe(fromUnits(98));
  expect(bakery.getProfit().losses.waste).toBe(fromNaira(1200));
});

test("a credit refund lowers the balance of the sale's customer", () => {
  bakery.returnLoaves(bakery.sellOnCredit(4), 1, { refunds: buildPayments('credit', 1000) });
  expect(bakery.getCustomer().balance).toBe(fromNaira(3000));
});

test('a return without a sale needs a Manager', () => {
  expect(() => bakery.returnLoaves(null, 1, {}, { role: 'cashier' })).toThrow(
    'return_needs_manager'
  );
});

test('a return without a sale takes the current cost', () => {
  bakery.returnLoaves(null, 1);
  expect(bakery.getProfit().cogs).toBe(fromNaira(-600));
});

test("a cashier cannot return another outlet's anonymous sale", () => {
  const saleId = bakery.sellLoaves(1, { outletId: bakery.addOutlet('shop') }, { isLate: true });
  expect(() => bakery.returnLoaves(saleId, 1, {}, { role: 'cashier' })).toThrow('wrong_outlet');
});

test('the excess of a late return covers both its good and its stale units', () => {
  const saleId = bakery.sellLoaves(5);
  bakery.returnLoaves(saleId, 5);
  const lines = [
    { itemId, units: 4 },
    { itemId, units: 1, stale: true },
  ];
  bakery.returnLoaves(saleId, 5, { lines }, { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([{ code: 'over_return', itemId, excessUnits: 5 }]);
});

describe('a return of the bun from a sale of a loaf and a bun whose cost was unknown', () => {
  beforeEach(() => {
    const bunId = bakery.addProduct({ name: 'Bun', retailPrice: fromNaira(200) });
    const lines = [itemId, bunId].flatMap((id) => bakery.buildSale(id, 1).lines);
    const saleId = bakery.sellLoaves(
      1,
      { lines, payments: buildPayments('cash', 1200) },
      { isLate: true }
    );
    bakery.receiveStock(bunId, fromUnits(10), fromNaira(120));
    bakery.returnLoaves(saleId, 1, {
      lines: [{ itemId: bunId, units: 1 }],
      refunds: buildPayments('cash', 200),
    });
  });

  test("leaves the loaf's revenue", () => {
    expect(bakery.getProfit().revenue).toBe(fromNaira(1000));
  });

  test('takes back no cost, because the sale booked none', () => {
    expect(bakery.getProfit().cogs).toBe(fromNaira(600));
  });
});
