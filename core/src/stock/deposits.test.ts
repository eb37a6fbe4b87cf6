import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { getUnsettledShortfall } from './deposits';
import { getMovementId } from './movements';

test.each([
  [3, 10, 9, 0],
  [5, 1, 0, 2],
  [2, 1, 1, 0],
])(
  'after using %i of 2 bags, a settling receipt of %i leaves %i in stock and %i unsettled',
  (usedBags, receivedBags, stockBags, unsettledBags) => {
    const bakery = new DoughBakery();
    const { flourId: itemId, outletId } = bakery;
    bakery.startRun(usedBags, { override: 'Delivery not entered' });
    const line = { itemId, qty: fromBags(receivedBags), costPerPurchaseUnit: fromNaira(60_000) };
    bakery.submitRecord('stock.receive', {
      outletId,
      lines: [{ ...line, settlesShortfall: true }],
    });
    expect(bakery.getStock(itemId)).toBe(fromBags(stockBags));
    expect(getUnsettledShortfall(bakery.books, itemId, outletId)).toBe(fromBags(unsettledBags));
  }
);

test('undoing a settling receipt restores the shortfall', () => {
  const bakery = new DoughBakery();
  const { flourId: itemId, outletId } = bakery;
  bakery.startRun(3, { override: 'Delivery not entered' });
  const line = { itemId, qty: fromBags(10), costPerPurchaseUnit: fromNaira(60_000) };
  const recordId = bakery.submitRecord('stock.receive', {
    outletId,
    lines: [{ ...line, settlesShortfall: true }],
  });
  bakery.submitRecord('stock.undo', { movementIds: [getMovementId(recordId, '0')] });
  expect(bakery.getStock(itemId)).toBe(0);
  expect(getUnsettledShortfall(bakery.books, itemId, outletId)).toBe(fromBags(1));
});

test('an item that never moved has no shortfall to settle', () => {
  const { books, loafId, outletId } = new DoughBakery();
  expect(getUnsettledShortfall(books, loafId, outletId)).toBe(0);
});
