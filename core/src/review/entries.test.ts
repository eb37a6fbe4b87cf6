import { addRejection, FORBIDDEN } from '@loafbook/test/support/addRejection';
import { TestBakery } from '@loafbook/test/support/testBakery';

import {
  countOpenRecords,
  findReviewEntry,
  isReapplicable,
  listHeldGroups,
  listReviewEntries,
} from './entries';

let bakery: TestBakery;
let oversale: ReturnType<TestBakery['buildSale']>;
beforeEach(() => {
  bakery = new TestBakery();
  oversale = bakery.buildSale(bakery.addProduct(), 2);
});

const listOpenStatuses = () => listReviewEntries(bakery.books).open.map(({ status }) => status);

test('a record with two flags is one entry', () => {
  bakery.submitRecord('sale.make', oversale, { override: 'Tray not entered' });
  expect(bakery.listRows('reviewFlag')).toHaveLength(2);
  expect(listOpenStatuses()).toEqual(['overridden']);
});

test("a flagged entry has its record's data", () => {
  const saleId = bakery.submitRecord('sale.make', oversale, { isLate: true });
  expect(JSON.parse(findReviewEntry(bakery.books, saleId)!.dataJson!)).toMatchObject(oversale);
});

test("a checked entry keeps its record's data", () => {
  const saleId = bakery.submitRecord('sale.make', oversale, { isLate: true });
  const { flags, dataJson } = findReviewEntry(bakery.books, saleId)!;
  bakery.submitRecord('review.settle', { flagIds: flags.map(({ id }) => id) });
  expect(findReviewEntry(bakery.books, saleId)).toMatchObject({ status: 'checked', dataJson });
});

test('open entries are newest first, with held records last', () => {
  bakery.submitRecord('sale.make', oversale, { isLate: true });
  addRejection(bakery, 'stock.adjust', {}, { reason: FORBIDDEN });
  addRejection(bakery, 'sale.make', oversale);
  expect(listOpenStatuses()).toEqual(['refused', 'flagged', 'held']);
});

test('an accepted record that raises a flag stays open', () => {
  bakery.submitRecord('review.accept', {
    rejectionId: addRejection(bakery, 'sale.make', oversale),
  });
  expect(listOpenStatuses()).toEqual(['flagged']);
});

test('a settled entry names its outcome and who settled it', () => {
  const rejectionId = addRejection(bakery, 'sale.make', oversale);
  bakery.submitRecord('review.dismiss', { rejectionId }, { role: 'manager' });
  expect(listReviewEntries(bakery.books)).toMatchObject({
    open: [],
    settled: [{ status: 'dismissed', settledBy: bakery.getMember('manager').userId }],
  });
});

test('held records are grouped in arrival order, whatever their times', () => {
  const secondId = addRejection(bakery, 'sale.make', oversale, { sequence: 2 });
  const firstId = addRejection(bakery, 'sale.make', oversale, { sequence: 1 });
  expect(listHeldGroups(bakery.books)).toMatchObject([
    { held: [{ id: firstId }, { id: secondId }] },
  ]);
});

test("an active member's refused records form no group", () => {
  addRejection(bakery, 'stock.adjust', {}, { reason: FORBIDDEN });
  expect(listHeldGroups(bakery.books)).toEqual([]);
});

test.each([
  ['expense.add', { category: 'Diesel', amount: 100, date: '2026-03-02' }, true],
  ['expense.add', {}, false],
  ['member.rename', { name: 'Ada' }, false],
  ['sale.future', {}, false],
])('isReapplicable for %s with %j is %s', (recordType, data, expected) => {
  const rejection = bakery.getRow('rejection', addRejection(bakery, recordType, data));
  expect(isReapplicable(rejection)).toBe(expected);
});

describe("a Manager's own override", () => {
  beforeEach(() => {
    bakery.submitRecord('sale.make', oversale, { role: 'manager', override: 'Just baked' });
  });

  test('awaits the Owner', () => {
    expect(countOpenRecords(bakery.books, bakery.getMember('owner'))).toBe(1);
  });

  test('does not await that Manager', () => {
    expect(countOpenRecords(bakery.books, bakery.getMember('manager'))).toBe(0);
  });
});

test("a Manager's own refused record awaits them", () => {
  addRejection(bakery, 'sale.make', oversale, { role: 'manager', reason: FORBIDDEN });
  expect(countOpenRecords(bakery.books, bakery.getMember('manager'))).toBe(1);
});

test('a record that raised nothing has no entry', () => {
  const recordId = bakery.submitRecord('bakery.update', { name: 'Sunrise' });
  expect(findReviewEntry(bakery.books, recordId)).toBeUndefined();
});

test('an entry has no data once the device has pruned its first flag', () => {
  const recordId = bakery.submitRecord('sale.make', oversale, { override: 'Just baked' });
  bakery.books.removeRow(
    'reviewFlag',
    bakery.listRows('reviewFlag').find(({ dataJson }) => dataJson)!.id
  );
  expect(findReviewEntry(bakery.books, recordId)?.dataJson).toBeNull();
});
