import { DAY_MS, getLocalHour, HOUR_MS, toInstant } from '@loafbook/core/calendar';
import { ROLES } from '@loafbook/core/permissions';
import { listRunOutputs } from '@loafbook/core/production/outputs';
import { BOARD_STAGES } from '@loafbook/core/production/tables';
import { calculateYield } from '@loafbook/core/production/yield';
import type { RecordData } from '@loafbook/core/records/registry';
import { getOutletStock, isLowStock } from '@loafbook/core/stock/levels';

import { fromNaira, TestBakery } from '../../test/support/testBakery';
import { PRODUCTS } from './catalogue/products';
import { RECIPES } from './catalogue/recipes';
import { SUPPLIES } from './catalogue/supplies';
import { HISTORY_MS } from './seedSampleBakery';
import { simulateTrade } from './simulateTrade';

const NOON = Date.parse('2026-03-04T12:00:00+01:00');
const CORRECTION_TYPES = [
  'customer.voidPayment',
  'dispatch.correct',
  'order.refund',
  'payment.changeMethod',
  'stock.correct',
];

function createSample(now: number, historyMs: number) {
  const bakery = new TestBakery();
  const outletIds = { shop: bakery.outletId, store: bakery.addOutlet('store') };
  const sample = {
    bakery: bakery.getRow('bakery', bakery.id),
    books: bakery.books,
    outletIds,
    members: Object.fromEntries(ROLES.map((role) => [role, bakery.getMember(role)])),
  };
  const simulatePeriod = (after: number, until: number) =>
    simulateTrade(sample, toInstant(after), toInstant(until));
  return { bakery, outletIds, simulatePeriod, ...simulatePeriod(now - historyMs, now) };
}

describe.each(['2026-03-02T00:05', '2026-05-16T06:55', '2026-08-09T13:30', '2026-12-31T21:00'])(
  'a first start at %s',
  (localTime) => {
    const now = Date.parse(`${localTime}+01:00`);
    let sample: ReturnType<typeof createSample>;
    let bakery: TestBakery;

    beforeAll(() => {
      sample = createSample(now, HISTORY_MS);
      bakery = sample.bakery;
    });

    test('has no refused record', () => {
      expect(sample.refusals).toEqual([]);
    });

    test('has no record in the future', () => {
      expect(sample.records.filter(({ record }) => Date.parse(record.at) > now)).toEqual([]);
    });

    test('has a few returns', () => {
      expect(bakery.books.findRows('sale', 'mode', 'return').length).toBeGreaterThan(2);
    });

    test.each(CORRECTION_TYPES)('has a %s record', (type) => {
      expect(sample.records.some(({ record }) => record.type === type)).toBe(true);
    });

    test('leaves at most one correction in Review', () => {
      const openFlags = bakery
        .listRows('reviewFlag')
        .filter((flag) => CORRECTION_TYPES.includes(flag.recordType) && flag.settledAt === null);
      expect(openFlags.length).toBeLessThanOrEqual(1);
    });

    test('has a shortage on some van trips but not all', () => {
      const shortLines = bakery.listRows('tripLine').filter((line) => line.shortage > 0);
      const shortTripCount = new Set(shortLines.map((line) => line.tripId)).size;
      expect(shortTripCount).toBeGreaterThan(0);
      expect(shortTripCount).toBeLessThan(bakery.books.findRows('trip', 'status', 'closed').length);
    });

    test('has a margin alert', () => {
      // Only full books raise alerts, so the cost records are replayed on them.
      const fullBakery = new TestBakery();
      for (const {
        record: { type, data },
      } of sample.records) {
        if (type === 'item.save' || type === 'recipe.save')
          fullBakery.submitRecord(type, data as RecordData<typeof type>);
      }
      expect(fullBakery.listRows('alert').map(({ kind }) => kind)).toContain('margin_drop');
    });

    test('leaves a run in each stage', () => {
      const stages = bakery.listRows('productionRun').map((run) => run.stage);
      expect(new Set(stages)).toEqual(new Set([...BOARD_STAGES, 'cancelled']));
    });

    test('leaves bread in stock at both outlets', () => {
      for (const outletId of Object.values(sample.outletIds)) {
        expect(getOutletStock(bakery.books, PRODUCTS.agegeBread.id, outletId)).toBeGreaterThan(0);
      }
    });

    test('leaves something awaiting approval', () => {
      const statuses = bakery.listRows('adjustmentRequest').map((request) => request.status);
      expect(new Set(statuses)).toEqual(new Set(['approved', 'pending']));
    });

    test('leaves a few items low', () => {
      const lowItems = bakery.listRows('item').filter((item) => isLowStock(bakery.books, item));
      expect([2, 3, 4]).toContain(lowItems.length);
    });

    test('includes good, amber and red yields', () => {
      const statuses = bakery.books
        .findRows('productionRun', 'stage', 'ready')
        .map((run) => calculateYield(listRunOutputs(bakery.books, run.id)).status);
      expect(new Set(statuses)).toEqual(new Set(['good', 'amber', 'red']));
    });

    test('peaks in the morning and the evening', () => {
      const hours = bakery
        .listRows('sale')
        .map((sale) => getLocalHour(sale.createdAt, 'Africa/Lagos'));
      const countSales = (hour: number) => hours.filter((saleHour) => saleHour === hour).length;
      expect(Math.min(countSales(7), countSales(18))).toBeGreaterThan(2 * countSales(12));
    });

    test('has a regular customer who stopped buying and still owes', () => {
      const weekAgo = toInstant(now - 7 * DAY_MS);
      const lapsedDebtors = bakery
        .listRows('customer')
        .filter(
          ({ balance, lastPurchaseAt }) => balance > 0 && lastPurchaseAt && lastPurchaseAt < weekAgo
        );
      expect(lapsedDebtors.map(({ name }) => name)).toEqual(['Iya Bisi Canteen']);
    });

    test('raises the price of flour', () => {
      const flour = bakery.getRow('item', SUPPLIES.flour.id);
      expect(flour.costPerPurchaseUnit).toBeGreaterThan(fromNaira(SUPPLIES.flour.cost));
    });
  }
);

describe('a later start', () => {
  const laterTime = NOON + 30 * HOUR_MS;
  let sample: ReturnType<typeof createSample>;
  let bakery: TestBakery;

  beforeEach(() => {
    sample = createSample(NOON, DAY_MS);
    bakery = sample.bakery;
  });

  test('makes the same sales as one uninterrupted simulation', () => {
    sample.simulatePeriod(NOON, laterTime);
    const uninterrupted = createSample(laterTime, laterTime - NOON + DAY_MS).bakery;
    const listSales = (source: TestBakery) =>
      source.listRows('sale').map(({ id, total }) => [id, total]);
    expect(listSales(bakery)).toEqual(listSales(uninterrupted));
  });

  test('adds nothing if no time has passed', () => {
    expect(sample.simulatePeriod(NOON, NOON).records).toEqual([]);
  });

  test('sells at a price that was changed in the app', () => {
    const itemId = PRODUCTS.agegeBread.id;
    bakery.submitRecord(
      'item.save',
      { itemId, retailPrice: fromNaira(1350) },
      { at: toInstant(NOON) }
    );
    sample.simulatePeriod(NOON, laterTime);
    expect(bakery.books.findRows('saleLine', 'itemId', itemId).at(-1)?.unitPrice).toBe(
      fromNaira(1350)
    );
  });

  test('does not advance a run that was started in the app', () => {
    const run = { recipeId: RECIPES.doughnut.id, outletId: sample.outletIds.shop, batches: 1 };
    const runId = bakery.submitRecord('run.start', run, {
      role: 'production',
      at: toInstant(NOON),
    });
    sample.simulatePeriod(NOON, laterTime);
    expect(bakery.getRow('productionRun', runId).stage).toBe('mixing');
  });

  test('restocks flour that was written off in the app', () => {
    const [itemId, outletId] = [SUPPLIES.flour.id, sample.outletIds.shop];
    const qty = -getOutletStock(bakery.books, itemId, outletId);
    bakery.submitRecord(
      'stock.adjust',
      { itemId, outletId, qty, reason: 'Damp' },
      { at: toInstant(NOON) }
    );
    sample.simulatePeriod(NOON, laterTime);
    expect(getOutletStock(bakery.books, itemId, outletId)).toBeGreaterThan(0);
  });
});
