import { TestBakery } from '@loafbook/test/support/testBakery';

import { addDays } from '../calendar';

test('an edit leaves the other settings unchanged', () => {
  const bakery = new TestBakery();
  const before = bakery.getRow('bakery', bakery.id);
  bakery.submitRecord('bakery.update', { phone: '0803 000 0000', name: undefined });
  expect(bakery.getRow('bakery', bakery.id)).toEqual({ ...before, phone: '0803 000 0000' });
});

test('an unknown time zone is refused', () => {
  expect(new TestBakery().getRefusal('bakery.update', { timeZone: 'Lagos' })).toMatchObject({
    problem: expect.stringContaining('timeZone'),
  });
});

describe('the daily summary', () => {
  function setSummaryHours(...hours: (number | null)[]) {
    const shop = new TestBakery();
    hours.forEach((summaryHour, index) => {
      shop.submitRecord(
        'bakery.update',
        { summaryHour },
        { at: `${addDays('2026-03-10', index)}T08:00:00.000Z` }
      );
    });
    return shop.getRow('bakery', shop.id);
  }

  test('keeps its first day when its hour changes on the next', () => {
    expect(setSummaryHours(20, 21).summaryStartDay).toBe('2026-03-10');
  });

  test('starts afresh on the day it is turned on again', () => {
    expect(setSummaryHours(20, null, 20).summaryStartDay).toBe('2026-03-12');
  });
});
