import { API_ERROR_STATUSES, type ApiErrorCode } from '@loafbook/core/sync/apiErrors';

import { getFailureMessage, getRefusalMessage } from '@/state/failureMessages';
import type { SubmitFailure } from '@/sync/submission';

import { DoughBakery } from '../support/doughBakery';
import { fromNaira } from '../support/testBakery';

const bakery = new DoughBakery();
const { loafId, outletId, recipeId } = bakery;

const getMessage = (reason: SubmitFailure | null) =>
  getRefusalMessage(reason!, bakery.books, 'NGN');

test('short stock names the item and both quantities', () => {
  expect(getMessage(bakery.getRefusal('run.start', { recipeId, outletId, batches: 3 }))).toContain(
    'Flour is short at store: 150 kg needed, 100 kg in stock.'
  );
});

test.each([
  [3500, "That's ₦500 more than the total."],
  [2999.99, "That's ₦0.01 short of the total."],
])('paying %d for a sale of 3000 gives the difference', (naira, expected) => {
  const payments = [{ method: 'cash', amount: fromNaira(naira) }];
  const sale = { ...bakery.buildSale(loafId, 3), payments };

  expect(getMessage(bakery.getRefusal('sale.make', sale))).toBe(expected);
});

test.each([
  ['setPrices', 'Only the owner'],
  ['manageStock', 'Ask a manager'],
] as const)('lacking %s says who can do it', (permission, expected) => {
  expect(getMessage({ code: 'forbidden', role: 'cashier', permission })).toContain(expected);
});

test('an unknown item is not shown by its id', () => {
  expect(getMessage({ code: 'item_archived', itemId: 'missing' })).toMatch(/^That item/);
});

test('an unknown code gets general wording', () => {
  expect(getMessage({ code: 'from_newer_server' } as never)).toContain('Update Loafbook');
});

test('every API error is worded as a sentence', () => {
  for (const code of Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]) {
    expect(getFailureMessage(code)).toMatch(/^[A-Z][^_{}-]+\.$/);
  }
});
