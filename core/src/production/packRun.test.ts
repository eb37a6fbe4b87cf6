import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { buildStockReport } from '../stock/valuation';
import { listRunOutputs } from './outputs';
import { calculateYieldLoss } from './yield';

let bakery: DoughBakery;
let runId: string;
beforeEach(() => {
  bakery = new DoughBakery();
  runId = bakery.startRunAtPackaging();
});

test("packing moves the run's cost into finished goods", () => {
  bakery.packRun(runId, 50, 20);
  expect(buildStockReport(bakery.books).totals).toMatchObject({
    finished: fromNaira(60_000),
    inProduction: 0,
  });
});

test.each([
  [45, 20, 5555.56],
  [55, 20, -5555.56],
  [0, 0, 60_000],
])('%i loaves and %i buns are a yield loss of ₦%d', (loafCount, bunCount, naira) => {
  bakery.packRun(runId, loafCount, bunCount);
  expect(bakery.getProfit().losses.yield).toBe(fromNaira(naira));
});

test('a run in Mixing cannot be packed', () => {
  expect(() => bakery.packRun(bakery.startRun(), 50, 20)).toThrow('wrong_stage');
});

test('a pack that omits a product is refused', () => {
  const outputs = [{ itemId: bakery.loafId, units: 50 }];
  expect(bakery.getRefusal('run.pack', { runId, outputs })?.code).toBe('outputs_mismatch');
});

test('a pack that names another product is refused', () => {
  const outputs = [bakery.loafId, bakery.addProduct()].map((itemId) => ({ itemId, units: 1 }));
  expect(bakery.getRefusal('run.pack', { runId, outputs })?.code).toBe('outputs_mismatch');
});

describe('a second pack', () => {
  beforeEach(() => {
    bakery.packRun(runId, 45, 20);
  });

  test('is refused when it is not late', () => {
    expect(() => bakery.packRun(runId, 45, 20)).toThrow('already_packed');
  });

  test('moves no stock when it is late', () => {
    bakery.packRun(runId, 50, 20, { isLate: true });
    expect(bakery.getStock(bakery.loafId)).toBe(fromUnits(45));
  });

  test('is flagged if its figures differ', () => {
    bakery.packRun(runId, 50, 20, { isLate: true });
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'conflicting_pack', runId }]);
  });

  test('is not flagged if its figures agree', () => {
    bakery.packRun(runId, 45, 20, { isLate: true });
    expect(bakery.listFlagReasons()).toEqual([]);
  });
});

test('a product that was all lost is a yield loss of its whole share', () => {
  bakery.packRun(runId, 50, 0);
  expect(bakery.getProfit().losses.yield).toBe(fromNaira(4444.44));
});

test('a pack settles the shortfall of loaves that were sold before it was entered', () => {
  bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 5), {
    override: 'Hot from the oven',
  });
  const outputs = [
    { itemId: bakery.loafId, units: 50 },
    { itemId: bakery.bunId, units: 20 },
  ];
  bakery.submitRecord('run.pack', { runId, outputs, settlesShortfall: true });
  expect(bakery.getStock(bakery.loafId)).toBe(fromUnits(45));
});

test("production staff's books reveal no yield loss", () => {
  bakery.packRun(runId, 40, 10);
  expect(
    listRunOutputs(bakery.buildVisibleBooks('production'), runId).map(calculateYieldLoss)
  ).toEqual([0, 0]);
});
