import { randomUUID } from 'node:crypto';

import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

let bakery: ShopBakery;
let customerId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  customerId = bakery.customerId;
  bakery.sellOnCredit(4);
});

describe('credit', () => {
  test('is revenue but not cash in', () => {
    expect(bakery.getProfit()).toMatchObject({ revenue: fromNaira(4000), cashIn: 0 });
  });

  test('needs a customer', () => {
    expect(() => bakery.sellLoaves(1, { payments: buildPayments('credit', 1000) })).toThrow(
      'customer_required'
    );
  });

  test('may reach the limit exactly', () => {
    bakery.sellOnCredit(1);
    expect(bakery.getCustomer().balance).toBe(fromNaira(5000));
  });

  test('over the limit is refused', () => {
    expect(() => bakery.sellOnCredit(2)).toThrow('over_credit_limit');
  });

  test('over the limit is kept and flagged when late', () => {
    bakery.sellOnCredit(3, { isLate: true });
    expect(bakery.listFlagReasons()).toEqual([
      { code: 'over_credit_limit', customerId, excess: fromNaira(2000) },
    ]);
  });

  test('is unlimited without a limit', () => {
    bakery.submitRecord('customer.save', { customerId, creditLimit: null });
    bakery.sellOnCredit(90);
    expect(bakery.getCustomer().balance).toBe(fromNaira(94_000));
  });
});

describe('a repayment', () => {
  test('clears the oldest debt first', () => {
    bakery.sellOnCredit(1, { at: '2026-03-05T08:00:00.000Z' });
    bakery.submitRecord('customer.pay', bakery.buildRepayment(4500));
    expect(bakery.getCustomer().debts).toEqual([{ day: '2026-03-05', amount: fromNaira(500) }]);
  });

  test('above the balance is refused with the figure', () => {
    expect(bakery.getRefusal('customer.pay', bakery.buildRepayment(4500))).toMatchObject({
      excess: fromNaira(500),
    });
  });
});

describe('a late repayment above the balance', () => {
  beforeEach(() => {
    bakery.submitRecord('customer.pay', bakery.buildRepayment(4500), { isLate: true });
  });

  test('leaves the excess as a refund due', () => {
    expect(bakery.getCustomer()).toMatchObject({ balance: 0, refundDue: fromNaira(500) });
  });

  test('is cash in until the refund is paid', () => {
    expect(bakery.getProfit().cashIn).toBe(fromNaira(4500));
    bakery.submitRecord('customer.refund', bakery.buildRepayment(500));
    expect(bakery.getProfit().cashIn).toBe(fromNaira(4000));
  });

  test('refunded by two offline tills is flagged and owed back', () => {
    bakery.submitRecord('customer.refund', bakery.buildRepayment(500));
    bakery.submitRecord('customer.refund', bakery.buildRepayment(500), { isLate: true });
    expect(bakery.listFlagReasons()).toContainEqual({
      code: 'over_refund',
      customerId,
      excess: fromNaira(500),
    });
    expect(bakery.getCustomer().balance).toBe(fromNaira(500));
  });

  test('allows no refund above the excess', () => {
    expect(bakery.getRefusal('customer.refund', bakery.buildRepayment(501))?.code).toBe(
      'exceeds_balance'
    );
  });
});

test('a return clears the debt of its own sale, so an older debt keeps its age', () => {
  const { debts } = bakery.getCustomer();
  const saleId = bakery.sellOnCredit(1, { at: '2026-03-05T08:00:00.000Z' });
  bakery.returnLoaves(saleId, 1, { refunds: buildPayments('credit', 1000) });
  expect(bakery.getCustomer().debts).toEqual(debts);
});

test('an earlier sale that arrives late becomes the first purchase', () => {
  const at = '2026-02-01T08:00:00.000Z';
  bakery.sellOnCredit(1, { at, isLate: true });
  expect(bakery.getCustomer().firstPurchaseAt).toBe(at);
});

test('a write-off is a bad debt loss', () => {
  bakery.submitRecord('customer.writeOff', {
    customerId,
    amount: fromNaira(4000),
    reason: 'Moved away',
  });
  expect(bakery.getProfit()).toMatchObject({ losses: { badDebt: fromNaira(4000) }, cashIn: 0 });
});

test('a late write-off above the balance is refused', () => {
  const writeOff = { customerId, amount: fromNaira(4001), reason: 'Moved away' };
  expect(bakery.getRefusal('customer.writeOff', writeOff, { isLate: true })?.code).toBe(
    'exceeds_balance'
  );
});

test('a new opening balance replaces the previous one', () => {
  for (const naira of [9000, 900, 900])
    bakery.submitRecord('customer.save', { customerId, openingBalance: fromNaira(naira) });
  expect(bakery.getCustomer().balance).toBe(fromNaira(4900));
});

test("a customer added by a cashier starts at the bakery's default limit", () => {
  const customer = { customerId: randomUUID(), name: 'Kiosk' };
  bakery.submitRecord('customer.save', customer, { role: 'cashier' });
  expect(bakery.getRow('customer', customer.customerId).creditLimit).toBe(0);
});

test.each(['creditLimit', 'openingBalance'])('a cashier cannot set %s', (field) => {
  expect(
    bakery.getRefusal('customer.save', { customerId, [field]: 1 }, { role: 'cashier' })?.code
  ).toBe('forbidden');
});
