// Each morning the storekeeper receives whatever an outlet is about to run out of.
import type { Day } from '@loafbook/core/calendar';
import { groupBy } from '@loafbook/core/collections';
import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import type { RecordData } from '@loafbook/core/records/registry';
import { hasStockHistory } from '@loafbook/core/stock/levels';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney } from '../catalogue/amounts';
import { PRODUCTION_SCHEDULE } from '../catalogue/schedule';
import { SUPPLIES, type Supply } from '../catalogue/supplies';
import type { OutletKey } from '../outlets';
import { getUnitsOnHand } from '../stock';

type ReceiptLine = RecordData<'stock.receive'>['lines'][number];

const DELIVERY_HOUR = 10.5;
const RECEIVING_OUTLETS: OutletKey[] = ['store', 'shop'];
const MIN_DAYS_OF_STOCK = 3.5;
const MAX_DAYS_OF_STOCK = 8;
/** In naira per bag, from one delivery to the next. */
const FLOUR_PRICE_RISES = [0, 250, 500, 750];
/** In naira per carton. */
const RAISED_MARGARINE_COST = 58_000;

/** Returns recipe units per day. */
function calculateDailyUsage(supply: Supply, outlet: OutletKey): number {
  if (supply.resale) return outlet === 'shop' ? supply.resale.unitsPerDay : 0;
  return PRODUCTION_SCHEDULE.filter((run) => run.outlet === outlet)
    .flatMap((run) => run.recipe.lines)
    .filter((line) => line.itemId === supply.id)
    .reduce((total, line) => total + line.units, 0);
}

/** Returns null if the outlet has enough. */
function buildReceiptLine(
  context: TaskContext,
  supply: Supply,
  outlet: OutletKey
): ReceiptLine | null {
  const item = context.books.getRow('item', supply.id);
  const dailyUsage = calculateDailyUsage(supply, outlet);
  const unitsOnHand = getUnitsOnHand(context, supply.id, outlet);
  if (!item || item.archived || unitsOnHand >= dailyUsage * MIN_DAYS_OF_STOCK) return null;

  const targetUnits = dailyUsage * (supply.isScarce ? MIN_DAYS_OF_STOCK : MAX_DAYS_OF_STOCK);
  const missingQty = (targetUnits - unitsOnHand) * ONE_RECIPE_UNIT;
  const lastCost = item.costPerPurchaseUnit ?? convertNairaToMoney(supply.cost);
  const priceRise = supply === SUPPLIES.flour ? context.random.pickone(FLOUR_PRICE_RISES) : 0;
  return {
    itemId: item.id,
    qty: Math.ceil(missingQty / item.factor) * item.factor,
    factor: item.factor,
    costPerPurchaseUnit: lastCost + convertNairaToMoney(priceRise),
  };
}

function receiveSupplies(
  context: TaskContext,
  supplies: Supply[],
  source: { supplier: string } | { opening: true }
): void {
  for (const outlet of RECEIVING_OUTLETS) {
    const lines = supplies.flatMap((supply) => buildReceiptLine(context, supply, outlet) ?? []);
    if (lines.length === 0) continue;
    const outletId = context.outletIds[outlet];
    context.submitRecord('storekeeper', 'stock.receive', { outletId, lines, ...source });
  }
}

function receiveDeliveries(context: TaskContext): void {
  const suppliesBySupplier = groupBy(Object.values(SUPPLIES), (supply) => supply.supplier);
  for (const [supplier, supplies] of suppliesBySupplier) {
    receiveSupplies(context, supplies, { supplier });
  }
}

export function receiveOpeningStock(context: TaskContext): void {
  const supplies = Object.values(SUPPLIES).filter(({ id }) => !hasStockHistory(context.books, id));
  receiveSupplies(context, supplies, { opening: true });
}

/** Margarine is cheaper on Sundays, so every week has a recovery and a new margin alert. */
function updateMargarineCost({ books, submitRecord }: TaskContext, day: Day): void {
  const { id: itemId, cost } = SUPPLIES.margarine;
  const isSunday = new Date(day).getUTCDay() === 0;
  const [before, after] = isSunday ? [RAISED_MARGARINE_COST, cost] : [cost, RAISED_MARGARINE_COST];
  if (books.getRow('item', itemId)?.costPerPurchaseUnit !== convertNairaToMoney(before)) return;
  submitRecord('storekeeper', 'item.save', {
    itemId,
    costPerPurchaseUnit: convertNairaToMoney(after),
  });
}

export function planPurchases(day: Day): Task[] {
  return [
    { hour: DELIVERY_HOUR, execute: receiveDeliveries },
    { hour: DELIVERY_HOUR, execute: (context) => updateMargarineCost(context, day) },
  ];
}
