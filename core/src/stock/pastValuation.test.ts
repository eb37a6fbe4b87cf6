import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { DEFAULT_TIME_ZONE } from '../calendar';
import type { Role } from '../permissions';
import { buildPastStockReport, getDayEnd } from './pastValuation';

const DAY_END = getDayEnd('2026-03-02', DEFAULT_TIME_ZONE);
const NEXT_DAY = { at: '2026-03-03T08:00:00.000Z' };

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

/** Selects the history as the server does, and values the stock at `DAY_END`. */
function buildReport(role: Role = 'owner') {
  const laterTotals = [...bakery.listRows('stockTotal'), ...bakery.listRows('productTotal')]
    .filter(({ day }) => day > DAY_END.day)
    .map((total) => ({ netQty: 0, netDispatchedQty: 0, units: 0, ...total }));
  const unpackedRuns = bakery
    .listRows('productionRun')
    .filter(
      ({ startedAt, packedAt }) => startedAt <= DAY_END.at && (!packedAt || packedAt > DAY_END.at)
    );
  const history = { laterTotals, unpackedRuns, costVersions: bakery.listRows('costVersion') };
  return buildPastStockReport(bakery.books, history, DAY_END.at, bakery.getMember(role));
}

test("a day ends just before the bakery's midnight", () => {
  expect(DAY_END.at).toBe('2026-03-02T22:59:59.999Z');
});

test("a later receipt changes neither the day's quantity nor its cost", () => {
  bakery.receiveStock(bakery.flourId, fromBags(5), fromNaira(70_000), NEXT_DAY);
  expect(buildReport().totals.raw).toBe(fromNaira(120_000));
});

test('bread that was sold later was still in stock', () => {
  bakery.packRun(bakery.startRunAtPackaging(), 50, 20);
  bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 10), NEXT_DAY);
  expect(buildReport().totals.finished).toBe(fromNaira(60_000));
});

test('a run that was packed later was still dough', () => {
  bakery.packRun(bakery.startRunAtPackaging(), 50, 20, NEXT_DAY);
  expect(buildReport().totals).toMatchObject({ inProduction: fromNaira(60_000), finished: 0 });
});

test('stock that was accepted later was still on the way', () => {
  const lines = [{ itemId: bakery.flourId, qty: fromBags(2) }];
  const dispatchId = bakery.submitRecord('dispatch.send', {
    fromOutletId: bakery.outletId,
    toOutletId: bakery.addOutlet('shop'),
    lines,
  });
  bakery.submitRecord('dispatch.accept', { dispatchId }, NEXT_DAY);
  expect(buildReport().lines).toMatchObject([{ outletId: null, qty: fromBags(2) }]);
});

test('a line has the factor that was in force', () => {
  bakery.submitRecord('item.save', { itemId: bakery.flourId, factor: fromBags(0.5) }, NEXT_DAY);
  expect(buildReport().lines).toMatchObject([{ factor: fromBags(1), value: fromNaira(120_000) }]);
});

test("a storekeeper's report covers only materials", () => {
  bakery.packRun(bakery.startRunAtPackaging(), 50, 20);
  const { items, totals } = buildReport('storekeeper');
  expect(items).toMatchObject([{ itemId: bakery.flourId }]);
  expect(totals).toEqual({ raw: fromNaira(60_000), packaging: 0 });
});
