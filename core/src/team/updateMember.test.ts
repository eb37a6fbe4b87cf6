import { fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

let bakery: TestBakery;
beforeEach(() => {
  bakery = new TestBakery();
});

test.each([{ role: 'manager' }, { active: false }])('the last Owner cannot become %j', (edit) => {
  const memberId = bakery.getMember('owner').id;
  expect(bakery.getRefusal('member.update', { memberId, ...edit })?.code).toBe('last_owner');
});

test('a role change is logged with its author and previous value', () => {
  bakery.submitRecord('member.update', {
    memberId: bakery.getMember('driver').id,
    role: 'cashier',
  });
  expect(bakery.listRows('fieldVersion')).toMatchObject([
    {
      field: 'role',
      previousValue: 'driver',
      value: 'cashier',
      userId: bakery.getMember('owner').userId,
    },
  ]);
});

test('any member can change their own name', () => {
  bakery.submitRecord('member.rename', { name: 'Night driver' }, { role: 'driver' });
  expect(bakery.getMember('driver').name).toBe('Night driver');
});

test('a demoted Owner cannot backdate their own promotion', () => {
  const memberId = bakery.getMember('manager').id;
  bakery.submitRecord('member.update', { memberId, role: 'owner' });
  const options = { role: 'manager', at: bakery.advanceClock(), isLate: true } as const;
  bakery.submitRecord('member.update', { memberId, role: 'cashier' });
  expect(bakery.getRefusal('member.update', { memberId, role: 'owner' }, options)?.code).toBe(
    'forbidden'
  );
});

describe("a cashier's sale that arrives after a change of access", () => {
  let sale: ReturnType<TestBakery['buildSale']>;
  let memberId: string;
  let lateOptions: { role: 'cashier'; at: string; isLate: true };
  beforeEach(() => {
    const itemId = bakery.addProduct();
    bakery.receiveStock(itemId, fromUnits(10), fromNaira(600));
    sale = bakery.buildSale(itemId, 1);
    memberId = bakery.getMember('cashier').id;
    lateOptions = { role: 'cashier', at: bakery.advanceClock(), isLate: true };
  });

  test('is kept and flagged if it was made before a role change', () => {
    bakery.submitRecord('member.update', { memberId, role: 'storekeeper' });
    bakery.submitRecord('sale.make', sale, lateOptions);
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'former_access', role: 'cashier' }]);
  });

  test('is kept if it was made before an outlet change', () => {
    bakery.submitRecord('member.update', { memberId, outletId: bakery.addOutlet('shop') });
    expect(bakery.getRefusal('sale.make', sale, lateOptions)).toBeNull();
  });

  test('is refused if it was made after a role change', () => {
    bakery.submitRecord('member.update', { memberId, role: 'storekeeper' });
    const options = { ...lateOptions, at: bakery.advanceClock() };
    expect(bakery.getRefusal('sale.make', sale, options)?.code).toBe('forbidden');
  });

  test('is held if the cashier is deactivated', () => {
    bakery.submitRecord('member.update', { memberId, active: false });
    expect(bakery.getRefusal('sale.make', sale, lateOptions)?.code).toBe('member_deactivated');
  });
});
