import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

const buildIssue = () => ({ outletId: bakery.outletId, itemId: bakery.flourId, qty: fromBags(1) });

test('an issue to a named person is a loss at cost', () => {
  bakery.submitRecord('stock.issue', { ...buildIssue(), takenBy: 'Canteen' });
  expect(bakery.getProfit().losses.issued).toBe(fromNaira(60_000));
});

test('an issue with neither a taker nor a reason is refused', () => {
  expect(bakery.getRefusal('stock.issue', buildIssue())).toEqual({
    code: 'invalid_record',
    problem: 'takenBy or reason is required',
  });
});
