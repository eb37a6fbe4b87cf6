import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
let runId: string;
beforeEach(() => {
  bakery = new DoughBakery();
  runId = bakery.startRunAtPackaging();
});

function correctTo45Loaves() {
  const outputs = [
    { itemId: bakery.loafId, units: 45 },
    { itemId: bakery.bunId, units: 20 },
  ];
  bakery.submitRecord('run.correct', { runId, outputs, reason: 'Typing mistake' });
}

test.each([4, 450])('correcting %i loaves to 45 gives the figures of packing 45', (typedUnits) => {
  bakery.packRun(runId, typedUnits, 20);
  correctTo45Loaves();
  expect(bakery.getStock(bakery.loafId)).toBe(fromUnits(45));
  expect(bakery.getProfit().losses.yield).toBe(fromNaira(5555.56));
});

test('an unpacked run cannot be corrected', () => {
  expect(correctTo45Loaves).toThrow('run_not_packed');
});

test('a cancelled run cannot be corrected', () => {
  bakery.submitRecord('run.cancel', { runId, reason: 'Burnt' });
  expect(correctTo45Loaves).toThrow('wrong_stage');
});
