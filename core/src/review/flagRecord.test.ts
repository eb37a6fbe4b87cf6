import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

let bakery: ShopBakery;
beforeEach(() => {
  bakery = new ShopBakery();
  for (const member of bakery.listRows('member'))
    bakery.books.putRow('member', { ...member, active: member.role === 'owner' });
});

function correctOwnShift() {
  const shiftId = bakery.submitRecord('shift.open', { outletId: bakery.outletId, float: 0 });
  bakery.submitRecord('shift.close', { shiftId, countedCash: fromNaira(100) });
  bakery.submitRecord('shift.correct', { shiftId, countedCash: 0 });
}

test('a correction by the only active member is not flagged', () => {
  correctOwnShift();
  expect(bakery.listFlagReasons()).toEqual([]);
});

test("an Owner's correction is flagged when another member is active", () => {
  bakery.books.putRow('member', { ...bakery.getMember('cashier'), active: true });
  correctOwnShift();
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'cash_count_corrected' }]);
});

test('a late sale beyond stock by the only active member is flagged', () => {
  bakery.sellLoaves(101, {}, { isLate: true });
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'oversold' }]);
});
