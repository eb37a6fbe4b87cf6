// The stock value equation, over random records. Each term is computed from a source of its own.
import { sumBy } from '@loafbook/core/arithmetic';
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import type { Role } from '@loafbook/core/permissions';
import { RECORD_TYPES, type RecordType } from '@loafbook/core/records/registry';
import { isDispatchMovement, type Movement, type MovementCause } from '@loafbook/core/stock/tables';
import { buildStockReport } from '@loafbook/core/stock/valuation';
import type { UnitCost } from '@loafbook/core/unitCost';
import fc from 'fast-check';

import { fromBags, fromNaira, fromUnits, TestBakery } from '../support/testBakery';
import { ACTIONS } from './actions';
import { Runtime } from './runtime';

const STEP_COUNT = 200;
const STOCK_RECORD_TYPES = RECORD_TYPES.filter((type) =>
  /^(stock|run|sale|dispatch|trip)\.|^(item|recipe)\.(save|remove|restore)$/.test(type)
);
const AUTHOR_ROLES: Role[] = ['owner', 'owner', 'manager', 'storekeeper', 'driver'];

function calculateExactValue({ qty, unitCost }: { qty: number; unitCost?: UnitCost | null }) {
  return unitCost ? (qty * unitCost.amount) / unitCost.qty : 0;
}

function createOpenedBakery(runtime: Runtime) {
  const bakery = new TestBakery(runtime.createId);
  bakery.addOutlet('shop');
  bakery.books.putRow('member', {
    ...bakery.getMember('driver'),
    outletId: bakery.addOutlet('van'),
  });
  const [flourId, loafId] = [bakery.addMaterial(), bakery.addProduct()];
  const bunId = bakery.addProduct({ name: 'Bun', retailPrice: fromNaira(250) });
  bakery.submitRecord('stock.receive', {
    outletId: bakery.outletId,
    opening: true,
    lines: [
      { itemId: flourId, qty: fromBags(10), costPerPurchaseUnit: fromNaira(60_000) },
      { itemId: loafId, qty: fromUnits(40), costPerPurchaseUnit: fromNaira(600) },
    ],
  });
  const recipe = {
    lines: [{ itemId: flourId, qty: fromBags(1) }],
    outputs: [
      { itemId: loafId, expectedUnits: 21 },
      { itemId: bunId, expectedUnits: 13 },
    ],
  };
  return { bakery, recipe };
}

/** Stock on hand × each cost change, plus the gap between each new stamp and the current cost. */
function measureRevaluation(bakery: TestBakery, changeBooks: () => void) {
  const previousStock = bakery
    .listRows('item')
    .map(({ id, unitCost }) => ({ itemId: id, qty: bakery.getStock(id), unitCost }));
  const previousIds = new Set(bakery.listRows('movement').map(({ id }) => id));
  changeBooks();
  const newMovements = bakery
    .listRows('movement')
    .filter((movement) => !previousIds.has(movement.id) && !isDispatchMovement(movement));
  const entries: Pick<Movement, 'itemId' | 'qty' | 'unitCost'>[] = [
    ...previousStock,
    ...newMovements,
  ];
  return sumBy(entries, (entry) => {
    const unitCost = bakery.books.getRow('item', entry.itemId)?.unitCost;
    return calculateExactValue({ qty: entry.qty, unitCost }) - calculateExactValue(entry);
  });
}

/** Adds the record's type to `appliedTypes` unless the record is refused. */
function submitRandomRecord(bakery: TestBakery, runtime: Runtime, appliedTypes: Set<RecordType>) {
  const type = runtime.random.pickone(STOCK_RECORD_TYPES);
  const role = runtime.random.pickone(AUTHOR_ROLES);
  const data = ACTIONS[type].buildData({
    runtime,
    books: bakery.books,
    member: bakery.getMember(role),
    founderId: bakery.getMember('owner').id,
  });
  const isLate = runtime.pickBoolean(40);
  const delayMs = isLate ? runtime.pickInteger(0, 8) * MINUTE_MS : 0;
  const at = toInstant(Date.parse(bakery.advanceClock()) - delayMs);
  const options = { role, isLate, at, override: runtime.pickBoolean(15) ? 'Urgent' : undefined };
  if (!data || bakery.getRefusal(type, data, options)) return;
  bakery.submitRecord(type, data, options);
  appliedTypes.add(type);
}

test('opening + purchases + shortfalls + revaluation − cost of goods − losses = closing + in production', () => {
  const appliedTypes = new Set<RecordType>();
  const property = fc.property(fc.noShrink(fc.noBias(fc.nat())), (seed) => {
    const runtime = new Runtime(seed, new Map());
    const { bakery, recipe } = createOpenedBakery(runtime);
    let revaluation = measureRevaluation(bakery, () => bakery.addRecipe(recipe));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      revaluation += measureRevaluation(bakery, () =>
        submitRandomRecord(bakery, runtime, appliedTypes)
      );
    }

    const movements = bakery.listRows('movement');
    const sumCause = (cause: MovementCause) =>
      sumBy(
        movements.filter((movement) => movement.cause === cause),
        calculateExactValue
      );
    const [opening, shortfalls] = [sumCause('opening'), sumCause('shortfall')];
    const { purchases, cogs, losses } = bakery.getProfit();
    const stockLosses =
      losses.yield + losses.waste + losses.issued + losses.shortage + losses.count;
    const expected = opening + purchases + shortfalls + revaluation - cogs - stockLosses;
    const { raw, packaging, finished, inProduction } = buildStockReport(bakery.books).totals;
    // Each movement and each item's closing value is rounded to the nearest kobo.
    const tolerance = (movements.length + bakery.listRows('item').length) / 2;
    expect(Math.abs(raw + packaging + finished + inProduction - expected)).toBeLessThanOrEqual(
      tolerance
    );
  });
  fc.assert(property, { numRuns: 40 });
  expect(appliedTypes).toEqual(new Set(STOCK_RECORD_TYPES));
});
