import { randomUUID } from 'node:crypto';

import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags } from '@loafbook/test/support/testBakery';

import { redactChanges } from '../books/visibility';
import { applyRecord } from './applyRecord';

const bakery = new DoughBakery();
const { outletId, recipeId, flourId, loafId } = bakery;
bakery.packRun(bakery.startRunAtPackaging(), 50, 20);

test.each(['sale.void', 'constructor'])('the unknown type %p is refused', (type) => {
  expect(bakery.getRefusal(type, {})).toEqual({
    code: 'invalid_record',
    problem: `type: Unknown record type "${type}"`,
  });
});

test('a schema refusal names the field', () => {
  const lines = [{ itemId: flourId, qty: 1.5, costPerPurchaseUnit: 0 }];
  expect(bakery.getRefusal('stock.receive', { outletId, lines })).toMatchObject({
    problem: expect.stringContaining('lines.0.qty'),
  });
});

test('a role without the permission is refused', () => {
  expect(() => bakery.startRun(1, { role: 'cashier' })).toThrow('forbidden');
});

test('a value beyond the safe integer range is refused', () => {
  expect(() => bakery.receiveStock(flourId, 1e13, 1e12)).toThrow('amount_too_large');
});

test('a cost that makes the value of the stock on hand overflow is refused', () => {
  const stockedBakery = new DoughBakery();
  const itemId = stockedBakery.flourId;
  stockedBakery.receiveStock(itemId, fromBags(10_000), 1);
  const refusal = stockedBakery.getRefusal('item.save', { itemId, costPerPurchaseUnit: 1e12 });
  expect(refusal).toMatchObject({ code: 'amount_too_large' });
});

test('a cost that makes the sum of the item values overflow is refused', () => {
  const stockedBakery = new DoughBakery();
  const itemId = stockedBakery.addMaterial({ name: 'Sugar' });
  stockedBakery.receiveStock(stockedBakery.flourId, fromBags(5000), 1e12);
  stockedBakery.receiveStock(itemId, fromBags(5000), 1);
  const refusal = stockedBakery.getRefusal('item.save', { itemId, costPerPurchaseUnit: 1e12 });
  expect(refusal).toMatchObject({ code: 'amount_too_large' });
});

test('an unexpected exception is not reported as a refusal', () => {
  const failure = new Error('Storage failed');
  jest.spyOn(bakery.books, 'getRow').mockImplementationOnce(() => {
    throw failure;
  });
  expect(() => bakery.startRun()).toThrow(failure);
});

test.each([
  ['cashier', 'sale.make', bakery.buildSale(loafId, 3)],
  ['production', 'run.start', { recipeId, outletId, batches: 0.5 }],
  [
    'storekeeper',
    'stock.receive',
    { outletId, lines: [{ itemId: flourId, qty: fromBags(1), costPerPurchaseUnit: 5 }] },
  ],
] as const)("a %s's device computes the same visible rows for %s", (role, type, data) => {
  const author = bakery.getMember(role);
  const at = bakery.advanceClock();
  const record = { id: randomUUID(), deviceId: 'phone', type, at, data };
  const options = { bakeryId: bakery.id, author, at, sequence: 99, isLate: () => false };
  const computeVisibleChanges = (lastStep: 'moves' | 'totals') => {
    const books = lastStep === 'totals' ? bakery.books : bakery.buildVisibleBooks(role);
    const result = applyRecord(books, record, { ...options, lastStep });
    if (!result.ok) throw new Error(result.reason.code);
    // Totals belong to the cost step.
    return redactChanges(author, result.changes).filter(({ kind }) => kind !== 'stockTotal');
  };
  expect(computeVisibleChanges('moves')).toEqual(computeVisibleChanges('totals'));
});
