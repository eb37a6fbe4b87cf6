import { randomUUID } from 'node:crypto';

import { addRejection, FORBIDDEN } from '@loafbook/test/support/addRejection';
import { fromBags, fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

let bakery: TestBakery;
let sale: ReturnType<TestBakery['buildSale']>;
beforeEach(() => {
  bakery = new TestBakery();
  sale = bakery.buildSale(bakery.addProduct(), 2);
});

function buildAdjustment() {
  const itemId = bakery.addMaterial();
  return { outletId: bakery.outletId, itemId, qty: fromBags(1), reason: 'Found a bag' };
}

describe('review.accept', () => {
  test("keeps the record's id, time and author", () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
    const { userId, createdAt } = bakery.getRow('rejection', rejectionId);
    bakery.submitRecord('review.accept', { rejectionId }, { role: 'manager' });
    expect(bakery.getRow('sale', rejectionId)).toMatchObject({ userId, createdAt });
  });

  test('adds the record to the totals once', () => {
    bakery.submitRecord('review.accept', { rejectionId: addRejection(bakery, 'sale.make', sale) });
    expect(bakery.getProfit().revenue).toBe(fromNaira(2000));
  });

  test('by two Managers applies the record once', () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
    bakery.submitRecord('review.accept', { rejectionId }, { role: 'manager' });
    bakery.submitRecord('review.accept', { rejectionId }, { isLate: true });
    expect(bakery.getProfit().revenue).toBe(fromNaira(2000));
  });

  test("applies a refused record with the Manager's access", () => {
    const adjustment = buildAdjustment();
    const rejectionId = addRejection(bakery, 'stock.adjust', adjustment, { reason: FORBIDDEN });
    bakery.submitRecord('review.accept', { rejectionId }, { role: 'manager' });
    expect(bakery.getStock(adjustment.itemId)).toBe(adjustment.qty);
  });

  test("applies a held record with its author's access", () => {
    const rejectionId = addRejection(bakery, 'stock.adjust', buildAdjustment(), {
      role: 'storekeeper',
    });
    bakery.submitRecord('review.accept', { rejectionId });
    expect(bakery.getRow('adjustmentRequest', rejectionId).status).toBe('pending');
  });

  test('is refused after a dismissal', () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
    bakery.submitRecord('review.dismiss', { rejectionId });
    expect(bakery.getRefusal('review.accept', { rejectionId }, { isLate: true })?.code).toBe(
      'already_settled'
    );
  });

  test('grants no more than the role of the member who accepts', () => {
    const outlet = { outletId: randomUUID(), name: 'Shop', kind: 'shop' };
    const rejectionId = addRejection(bakery, 'outlet.save', outlet, { role: 'owner' });
    expect(bakery.getRefusal('review.accept', { rejectionId }, { role: 'manager' })?.code).toBe(
      'forbidden'
    );
  });

  test('never applies a change of access', () => {
    const promotion = { memberId: bakery.getMember('cashier').id, role: 'owner' };
    const rejectionId = addRejection(bakery, 'member.update', promotion);
    expect(bakery.getRefusal('review.accept', { rejectionId })?.code).toBe('not_reapplicable');
  });
});

describe('review.dismiss', () => {
  test('by the author leaves the rejection in Review', () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
    bakery.submitRecord('review.dismiss', { rejectionId }, { role: 'cashier' });
    expect(bakery.getRow('rejection', rejectionId)).toMatchObject({
      dismissedByAuthor: true,
      settledAt: null,
    });
  });

  test('by two Managers is credited to the first', () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
    bakery.submitRecord('review.dismiss', { rejectionId }, { role: 'manager' });
    bakery.submitRecord('review.dismiss', { rejectionId });
    expect(bakery.getRow('rejection', rejectionId).settledBy).toBe(
      bakery.getMember('manager').userId
    );
  });

  test('by other staff is refused', () => {
    const rejectionId = addRejection(bakery, 'sale.make', sale);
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

describe('review.settle', () => {
  const listFlagIds = () => bakery.listRows('reviewFlag').map((flag) => flag.id);
  const getManagerRefusal = (flagIds: string[]) =>
    bakery.getRefusal('review.settle', { flagIds }, { role: 'manager' });

  test("is refused for a Manager's own record", () => {
    bakery.submitRecord('sale.make', sale, { role: 'manager', isLate: true });
    expect(getManagerRefusal(listFlagIds())).toMatchObject({ permission: 'settleOwnFlags' });
  });

  test.each(['override', 'shortfall'])(
    'is refused for the %s flag of a record that the Manager approved',
    (code) => {
      bakery.submitRecord('sale.make', sale, { role: 'manager', override: 'Tray not entered' });
      const { userId } = bakery.getMember('cashier');
      const flags = bakery.listRows('reviewFlag');
      for (const flag of flags) bakery.books.putRow('reviewFlag', { ...flag, userId });
      const flagId = flags.find((flag) => flag.reason.code === code)!.id;
      expect(getManagerRefusal([flagId])).toMatchObject({ permission: 'settleOwnFlags' });
    }
  );

  test("lets a Manager settle another member's record", () => {
    bakery.submitRecord('sale.make', sale, { override: 'Tray not entered' });
    expect(getManagerRefusal(listFlagIds())).toBeNull();
  });

  test('lets an Owner settle their own override', () => {
    bakery.submitRecord('sale.make', sale, { override: 'Tray not entered' });
    expect(bakery.getRefusal('review.settle', { flagIds: listFlagIds() })).toBeNull();
  });
});

test("an accepted record without a deviceId takes the Manager's", () => {
  const rejectionId = addRejection(bakery, 'sale.make', sale, { deviceId: null });
  bakery.submitRecord('review.accept', { rejectionId });
  expect(bakery.getRow('sale', rejectionId).deviceId).toBe('test-device');
});

test('a record whose author is not a member cannot be accepted', () => {
  const rejectionId = addRejection(bakery, 'sale.make', sale, { userId: randomUUID() });
  expect(bakery.getRefusal('review.accept', { rejectionId })).toMatchObject({
    code: 'not_found',
    kind: 'member',
  });
});
