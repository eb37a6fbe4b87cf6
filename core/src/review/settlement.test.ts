import { randomUUID } from 'node:crypto';

import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

let bakery: TestBakery;
let sale: ReturnType<TestBakery['buildSale']>;
beforeEach(() => {
  bakery = new TestBakery();
  sale = bakery.buildSale(bakery.addProduct(), 2);
});

function addCashierRejection(recordType: string, data: object) {
  const cashier = bakery.getMember('cashier');
  const id = randomUUID();
  bakery.books.putRow('rejection', {
    id,
    recordType,
    dataJson: JSON.stringify(data),
    reason: { code: 'member_deactivated', memberId: cashier.id },
    dismissedByAuthor: false,
    userId: cashier.userId,
    createdAt: bakery.advanceClock(),
    settledAt: null,
    settledBy: null,
  });
  return id;
}

describe('review.accept', () => {
  test("keeps the record's id, time and author", () => {
    const rejectionId = addCashierRejection('sale.make', sale);
    const { userId, createdAt } = bakery.getRow('rejection', rejectionId);
    bakery.submitRecord('review.accept', { rejectionId }, { role: 'manager' });
    expect(bakery.getRow('sale', rejectionId)).toMatchObject({ userId, createdAt });
  });

  test('adds the record to the totals once', () => {
    bakery.submitRecord('review.accept', { rejectionId: addCashierRejection('sale.make', sale) });
    expect(bakery.getProfit().revenue).toBe(fromNaira(2000));
  });

  test('is refused a second time', () => {
    const rejectionId = addCashierRejection('sale.make', sale);
    bakery.submitRecord('review.accept', { rejectionId });
    expect(bakery.getRefusal('review.accept', { rejectionId }, { isLate: true })?.code).toBe(
      'already_settled'
    );
  });

  test('grants no more than the role of the member who accepts', () => {
    const outlet = { outletId: randomUUID(), name: 'Shop', kind: 'shop' };
    const rejectionId = addCashierRejection('outlet.save', outlet);
    expect(bakery.getRefusal('review.accept', { rejectionId }, { role: 'manager' })?.code).toBe(
      'forbidden'
    );
  });

  test('never applies a change of access', () => {
    const promotion = { memberId: bakery.getMember('cashier').id, role: 'owner' };
    const rejectionId = addCashierRejection('member.update', promotion);
    expect(bakery.getRefusal('review.accept', { rejectionId })?.code).toBe('not_reapplicable');
  });
});

describe('review.dismiss', () => {
  test('by the author leaves the rejection in Review', () => {
    const rejectionId = addCashierRejection('sale.make', sale);
    bakery.submitRecord('review.dismiss', { rejectionId }, { role: 'cashier' });
    expect(bakery.getRow('rejection', rejectionId)).toMatchObject({
      dismissedByAuthor: true,
      settledAt: null,
    });
  });

  test('by two Managers is credited to the first', () => {
    const rejectionId = addCashierRejection('sale.make', sale);
    bakery.submitRecord('review.dismiss', { rejectionId }, { role: 'manager' });
    bakery.submitRecord('review.dismiss', { rejectionId });
    expect(bakery.getRow('rejection', rejectionId).settledBy).toBe(
      bakery.getMember('manager').userId
    );
  });

  test('by other staff is refused', () => {
    const rejectionId = addCashierRejection('sale.make', sale);
    expect(bakery.getRefusal('review.dismiss', { rejectionId }, { role: 'driver' })?.code).toBe(
      'forbidden'
    );
  });
});

test('review.settle skips a flag that does not exist', () => {
  bakery.submitRecord('sale.make', sale, { isLate: true });
  const flagId = bakery.listRows('reviewFlag')[0]!.id;
  bakery.submitRecord('review.settle', { flagIds: [randomUUID(), flagId] });
  expect(bakery.getRow('reviewFlag', flagId).settledBy).toBe(bakery.getMember('owner').userId);
});
