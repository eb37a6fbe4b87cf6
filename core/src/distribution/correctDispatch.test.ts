import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';
import { AS_DRIVER, VanBakery } from '@loafbook/test/support/vanBakery';

import { sumMoney } from '../money';
import { getOutletStock } from '../stock/levels';

let bakery: VanBakery;
let dispatchId: string;
beforeEach(() => {
  bakery = new VanBakery();
});

function createCount(units: number) {
  return { dispatchId, counts: [{ itemId: bakery.loafId, qty: fromUnits(units) }] };
}

describe('30 loaves sent to a shop and accepted as 3', () => {
  let shopId: string;
  beforeEach(() => {
    shopId = bakery.addOutlet('shop');
    dispatchId = bakery.submitRecord('dispatch.send', {
      fromOutletId: bakery.outletId,
      toOutletId: shopId,
      lines: [{ itemId: bakery.loafId, qty: fromUnits(30) }],
    });
    bakery.submitRecord('dispatch.accept', createCount(3));
  });

  test('the shop holds the corrected count', () => {
    bakery.submitRecord('dispatch.correct', createCount(28));
    expect(getOutletStock(bakery.books, bakery.loafId, shopId)).toBe(fromUnits(28));
  });

  test('only the remaining difference is a loss', () => {
    bakery.submitRecord('dispatch.correct', createCount(28));
    expect(bakery.getProfit().losses.count).toBe(fromNaira(1200));
  });

  test('the same correction made twice is listed in Review once', () => {
    bakery.submitRecord('dispatch.correct', createCount(28));
    bakery.submitRecord('dispatch.correct', createCount(28), { isLate: true });
    expect(
      bakery.listFlagReasons().filter(({ code }) => code === 'dispatch_corrected')
    ).toMatchObject([{ previousQty: fromUnits(3), qty: fromUnits(28) }]);
  });

  test('a correction leaves stock that was counted since unchanged', () => {
    const lines = [{ itemId: bakery.loafId, countedQty: fromUnits(30) }];
    bakery.submitRecord('stock.count', { outletId: shopId, lines });
    bakery.submitRecord('dispatch.correct', createCount(30));
    expect(getOutletStock(bakery.books, bakery.loafId, shopId)).toBe(fromUnits(30));
  });
});

describe('a van load of 14 loaves', () => {
  beforeEach(() => {
    dispatchId = bakery.loadVan(14);
  });

  test('cannot be corrected before it is accepted', () => {
    expect(bakery.getRefusal('dispatch.correct', createCount(14))?.code).toBe('not_accepted');
  });

  test('is on board in full after a count of 4 is corrected', () => {
    bakery.submitRecord('dispatch.accept', createCount(4), AS_DRIVER);
    bakery.submitRecord('dispatch.correct', createCount(14));
    expect(bakery.listRows('tripLine')).toMatchObject([{ accepted: 14 }]);
  });

  test('stands against nobody after a count of 41 is corrected on the closed trip', () => {
    bakery.submitRecord('dispatch.accept', createCount(41), AS_DRIVER);
    const returned = [{ itemId: bakery.loafId, units: 14 }];
    bakery.submitRecord('trip.close', { tripId: dispatchId, returned, cashHandedIn: 0 }, AS_DRIVER);
    bakery.submitRecord('dispatch.correct', createCount(14));
    expect(sumMoney(bakery.listRows('staffEntry'), ({ amount }) => amount)).toBe(0);
  });
});
