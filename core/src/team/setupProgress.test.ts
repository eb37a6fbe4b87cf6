import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromUnits, TestBakery } from '@loafbook/test/support/testBakery';

import { getSetupProgress, SETUP_STEPS } from './setupProgress';

const FIRST_DAY = '2026-03-02';
const DAY_AFTER_RETENTION = '2026-05-04';

function listCompletedSteps({ books }: TestBakery) {
  return SETUP_STEPS.filter((step) => getSetupProgress(books, FIRST_DAY)![step]);
}

test('a new bakery has completed no step', () => {
  expect(listCompletedSteps(new TestBakery())).toEqual([]);
});

test('adding an ingredient does not complete the receipt step', () => {
  const bakery = new TestBakery();
  bakery.addMaterial();
  expect(listCompletedSteps(bakery)).toEqual(['ingredient']);
});

test('a run completes its step only when packed', () => {
  const bakery = new DoughBakery();
  const runId = bakery.startRunAtPackaging();
  expect(listCompletedSteps(bakery)).toEqual(['ingredient', 'receipt', 'product', 'recipe']);
  bakery.packRun(runId, 45, 20);
  expect(listCompletedSteps(bakery)).toContain('run');
});

test('the first sale ends setup', () => {
  const bakery = new DoughBakery();
  bakery.packRun(bakery.startRunAtPackaging(), 45, 20);
  bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 1));
  expect(getSetupProgress(bakery.books, FIRST_DAY)).toBeNull();
});

test('setup does not return when the last daily total is evicted', () => {
  const bakery = new DoughBakery();
  const { books } = bakery;
  bakery.packRun(bakery.startRunAtPackaging(), 45, 20);
  bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 1));
  for (const total of books.listRows('dailyTotal')) books.removeRow('dailyTotal', total.id);
  expect(getSetupProgress(books, DAY_AFTER_RETENTION)).toBeNull();
});

test('an old bakery that never stocked a product is still in setup', () => {
  const bakery = new TestBakery();
  bakery.addMaterial();
  expect(getSetupProgress(bakery.books, DAY_AFTER_RETENTION)).toMatchObject({ ingredient: true });
});

describe('after a sale without a recipe', () => {
  let bakery: TestBakery;
  beforeEach(() => {
    bakery = new TestBakery();
    const loafId = bakery.addProduct();
    bakery.receiveStock(loafId, fromUnits(1), 0);
    bakery.submitRecord('sale.make', bakery.buildSale(loafId, 1));
  });

  test('the other steps remain', () => {
    expect(listCompletedSteps(bakery)).toEqual(['product', 'sale']);
  });

  test('setup ends when the bakery is 14 days old', () => {
    expect(getSetupProgress(bakery.books, '2026-03-16')).toBeNull();
  });
});
