import { addRejection } from '@loafbook/test/support/addRejection';
import { TestBakery } from '@loafbook/test/support/testBakery';

import { LIMITS } from '../limits';
import { isOverHeldLimit } from './heldRecords';

let bakery: TestBakery;
beforeEach(() => {
  bakery = new TestBakery();
});

const setActive = (active: boolean) =>
  bakery.submitRecord('member.update', { memberId: bakery.getMember('cashier').id, active });
const isCashierOverLimit = () => isOverHeldLimit(bakery.books, bakery.getMember('cashier'));

function deactivateAndHold(recordCount: number, data = {}) {
  setActive(false);
  const { sequence } = bakery.listRows('fieldVersion').at(-1)!;
  for (let index = 0; index < recordCount; index += 1) {
    addRejection(bakery, 'sale.make', data, { sequence: sequence + 1 });
  }
}

test.each([
  [LIMITS.heldRecords, false],
  [LIMITS.heldRecords + 1, true],
])('whether %i held records are over the limit is %s', (recordCount, expected) => {
  deactivateAndHold(recordCount);
  expect(isCashierOverLimit()).toBe(expected);
});

test('a few large records are over the limit', () => {
  deactivateAndHold(2, { note: 'x'.repeat(LIMITS.heldDataLength / 2) });
  expect(isCashierOverLimit()).toBe(true);
});

test('each deactivation starts a new allowance', () => {
  deactivateAndHold(1, { note: 'x'.repeat(LIMITS.heldDataLength) });
  setActive(true);
  setActive(false);
  expect(isCashierOverLimit()).toBe(false);
});
