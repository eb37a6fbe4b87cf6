import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, type RecordOptions } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

function adjustFlour(bagCount: number, options?: RecordOptions) {
  const { outletId, flourId: itemId } = bakery;
  const data = { outletId, itemId, qty: fromBags(bagCount), reason: 'Recount' };
  return bakery.submitRecord('stock.adjust', data, options);
}

test('missing stock is a count loss', () => {
  adjustFlour(-0.5, { role: 'manager' });
  expect(bakery.getProfit().losses.count).toBe(fromNaira(30_000));
});

test('found stock lowers the count loss', () => {
  adjustFlour(1);
  expect(bakery.getProfit().losses.count).toBe(fromNaira(-60_000));
});

test("a storekeeper's adjustment awaits approval without moving stock", () => {
  const id = adjustFlour(-1, { role: 'storekeeper' });
  expect(bakery.getRow('adjustmentRequest', id).status).toBe('pending');
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(2));
});

test('an adjustment beyond stock is refused', () => {
  expect(() => adjustFlour(-3)).toThrow('insufficient_stock');
});

test('a late adjustment beyond stock stops at zero', () => {
  adjustFlour(-3, { isLate: true });
  expect(bakery.getStock(bakery.flourId)).toBe(0);
});
