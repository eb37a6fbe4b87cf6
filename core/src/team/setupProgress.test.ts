import { DoughBakery } from '../../../test/support/doughBakery';
import { TestBakery } from '../../../test/support/testBakery';
import { getSetupProgress, SETUP_STEPS } from './setupProgress';

function listCompletedSteps({ books }: TestBakery) {
  return SETUP_STEPS.filter((step) => getSetupProgress(books)![step]);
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
  expect(getSetupProgress(bakery.books)).toBeNull();
});
