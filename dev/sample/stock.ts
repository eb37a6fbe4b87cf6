import { ONE_RECIPE_UNIT } from '@loafbook/core/quantity';
import { getOutletStock } from '@loafbook/core/stock/levels';

import type { TaskContext } from './activity';
import type { OutletKey } from './outlets';

/** Returns the outlet's stock of the item in whole recipe units. */
export function getUnitsOnHand(context: TaskContext, itemId: string, outlet: OutletKey): number {
  const qty = getOutletStock(context.books, itemId, context.outletIds[outlet]);
  return Math.floor(qty / ONE_RECIPE_UNIT);
}
