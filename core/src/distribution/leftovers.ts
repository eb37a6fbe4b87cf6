import { z } from 'zod';

import type { Books } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { convertUnitsToQuantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { createUniqueItemLinesSchema, idSchema, unitsSchema } from '../schemas';
import { depositStock } from '../stock/deposits';
import { requireProduct } from '../stock/products';
import { changeStock } from '../stock/withdrawals';
import type { Trip } from './tables';
import { addTripCounts } from './tripCounts';
import { getTripLine } from './trips';

const leftoverSchema = z.object({
  itemId: idSchema,
  units: unitsSchema,
  damagedUnits: unitsSchema.default(0),
});

export const leftoversSchema = createUniqueItemLinesSchema(leftoverSchema, { allowEmpty: true });

export type Leftover = z.output<typeof leftoverSchema>;

/** How a declaration differs from the trip's counts. A product that it omits has no leftovers. */
export function listLeftoverChanges(
  books: Books,
  trip: Trip,
  leftovers: readonly Leftover[]
): { itemId: string; broughtBack: number; damaged: number }[] {
  const nonZeroLeftovers = leftovers.filter(({ units, damagedUnits }) => units + damagedUnits > 0);
  const itemIds = new Set(
    [...books.findRows('tripLine', 'tripId', trip.id), ...nonZeroLeftovers].map(
      ({ itemId }) => itemId
    )
  );
  return sortBy([...itemIds], String).map((itemId) => {
    const line = getTripLine(books, trip, itemId);
    const { units = 0, damagedUnits = 0 } =
      leftovers.find((leftover) => leftover.itemId === itemId) ?? {};
    return { itemId, broughtBack: units - line.broughtBack, damaged: damagedUnits - line.damaged };
  });
}

/** Sets a closed trip's leftovers. A second declaration posts only the differences. */
export function declareLeftovers(
  context: RuleContext,
  trip: Trip & { closedAt: Instant },
  leftovers: readonly Leftover[]
): void {
  for (const { itemId, broughtBack, damaged } of listLeftoverChanges(
    context.books,
    trip,
    leftovers
  )) {
    const item = requireProduct(context.books, itemId);
    const atVan = { item, outletId: trip.outletId, refId: trip.id, createdAt: trip.closedAt };
    addTripCounts(context, trip.id, itemId, { broughtBack, damaged });
    if (damaged !== 0) {
      depositStock(context, {
        ...atVan,
        key: `damaged:${itemId}`,
        qty: convertUnitsToQuantity(-damaged),
        type: 'waste',
        cause: 'trip',
      });
    }
    if (broughtBack !== 0) {
      depositStock(context, {
        ...atVan,
        key: `out:${itemId}`,
        qty: convertUnitsToQuantity(-broughtBack),
        type: 'dispatch_out',
      });
      changeStock(context, {
        ...atVan,
        key: `in:${itemId}`,
        outletId: trip.fromOutletId,
        qty: convertUnitsToQuantity(broughtBack),
        type: 'dispatch_in',
      });
    }
  }
}
