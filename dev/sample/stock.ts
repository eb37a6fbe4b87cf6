import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { getOutletStock } from '@loafbook/core/stock/levels';

import type { TaskContext } from './activity';
import type { OutletKey } from './outlets';

/** Never sold by the simulation, so the till has stock whenever the app is opened. */
const RESERVED_UNITS = 5;

/** Returns the outlet's stock of the item in whole recipe units. */
export function getUnitsOnHand(context: TaskContext, itemId: string, outlet: OutletKey): number {
  const qty = getOutletStock(context.books, itemId, context.outletIds[outlet]);
  return Math.floor(qty / ONE_RECIPE_UNIT);
}

export function getSellableUnits(context: TaskContext, itemId: string, outlet: OutletKey): number {
  return getUnitsOnHand(context, itemId, outlet) - RESERVED_UNITS;
}
