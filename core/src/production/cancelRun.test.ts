import { DoughBakery } from '@loafbook/test/support/doughBakery';
import {
  fromBags,
  fromNaira,
  fromUnits,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';
import fc from 'fast-check';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

const cancelRun = (runId: string, options?: RecordOptions) =>
  bakery.submitRecord('run.cancel', { runId, reason: 'Power cut' }, options);

test('a start and a cancel in Mixing leave stock as it was', () => {
  fc.assert(
    fc.property(fc.integer({ min: 25, max: 2000 }), (thousandths) => {
      cancelRun(bakery.startRun(thousandths / 1000), { role: 'production' });
      expect(bakery.getStock(bakery.flourId)).toBe(fromBags(2));
    })
  );
});

test('a cancel is listed in Review', () => {
  cancelRun(bakery.startRun());
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'run_cancelled', stage: 'mixing' }]);
});

test('a cancel after Mixing needs a Manager', () => {
  expect(() => cancelRun(bakery.startRunAtPackaging(), { role: 'production' })).toThrow(
    'cancel_needs_manager'
  );
});

test('a cancel after Mixing returns no stock', () => {
  cancelRun(bakery.startRunAtPackaging());
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(1));
});

test('a cancel after Mixing loses the frozen cost', () => {
  const runId = bakery.startRunAtPackaging();
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(66_000));
  cancelRun(runId);
  expect(bakery.getProfit().losses.waste).toBe(fromNaira(60_000));
});

test('a cancel after packing wastes the bread', () => {
  const runId = bakery.startRunAtPackaging();
  bakery.packRun(runId, 45, 0);
  cancelRun(runId);
  expect(bakery.getProfit().losses).toMatchObject({
    waste: fromNaira(50_000),
    yield: fromNaira(10_000),
  });
});

test('a second cancel is refused when it is not late', () => {
  const runId = bakery.startRun();
  cancelRun(runId);
  expect(() => cancelRun(runId)).toThrow('wrong_stage');
});

test('a late second cancel moves no stock', () => {
  const runId = bakery.startRun();
  cancelRun(runId);
  cancelRun(runId, { isLate: true });
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(2));
});

test('a pack that arrives first wins over an earlier cancel', () => {
  const runId = bakery.startRunAtPackaging();
  const at = bakery.advanceClock();
  bakery.packRun(runId, 45, 20);
  cancelRun(runId, { at, isLate: true });
  expect(bakery.getStock(bakery.loafId)).toBe(fromUnits(45));
});

test('a cancel that arrives first wins over a late pack', () => {
  const runId = bakery.startRunAtPackaging();
  cancelRun(runId);
  bakery.packRun(runId, 45, 20, { isLate: true });
  expect(bakery.getStock(bakery.loafId)).toBe(0);
});
