import { z } from 'zod';

import { requireRow, type WritableBooks } from '../books/books';
import { addToTally, createShift } from '../cash/shifts';
import { ZERO_MONEY } from '../money';
import { hasPermission } from '../permissions';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import {
  createUniqueItemLinesSchema,
  idSchema,
  moneySchema,
  positiveUnitsSchema,
} from '../schemas';
import { requireProduct } from '../stock/products';
import { sendDispatch } from './dispatches';
import type { Trip } from './tables';
import { findOpenTrip } from './trips';

export function openTrip(
  books: WritableBooks,
  fields: Pick<Trip, 'id' | 'outletId' | 'fromOutletId' | 'driverMemberId' | 'openedAt'>
): void {
  const { id, outletId, openedAt } = fields;
  const { userId } = requireRow(books, 'member', fields.driverMemberId);
  books.putRow('trip', {
    ...fields,
    status: 'dispatched',
    closedAt: null,
    confirmedAt: null,
    confirmedBy: null,
  });
  books.putRow('shift', createShift({ id, outletId, userId, openedAt }, ZERO_MONEY));
}

/** Starts a trip, or reloads the van's open one. */
export const dispatchTrip = defineRecord({
  permission: 'supervise',
  schema: z.object({
    fromOutletId: idSchema,
    vanId: idSchema,
    driverId: idSchema,
    lines: createUniqueItemLinesSchema(z.object({ itemId: idSchema, units: positiveUnitsSchema })),
    float: moneySchema.optional(),
  }),

  checkAndMove(
    context,
    { fromOutletId, vanId, driverId: driverMemberId, lines, float = ZERO_MONEY }
  ) {
    const { books, recordId, at } = context;
    if (requireRow(books, 'outlet', vanId).kind !== 'van')
      throw new Refusal('invalid_destination', { outletId: vanId });
    const driver = requireRow(books, 'member', driverMemberId);
    const canDrive = driver.active && hasPermission(driver, 'drive');
    if (!canDrive && !context.isLate('member', driver.id))
      throw new Refusal('not_a_driver', { memberId: driver.id });

    const existing = findOpenTrip(books, vanId);
    if (existing && existing.driverMemberId !== driver.id)
      throw new Refusal('van_on_trip', { outletId: vanId });
    const tripId = existing?.id ?? recordId;
    if (!existing)
      openTrip(books, { id: tripId, outletId: vanId, fromOutletId, driverMemberId, openedAt: at });
    addToTally(context, tripId, 'float', float);

    const quantities = lines.map(({ itemId, units }) => ({
      itemId: requireProduct(books, itemId).id,
      qty: convertUnitsToQuantity(units),
    }));
    sendDispatch(
      context,
      { fromOutletId, toOutletId: vanId, tripId, driverMemberId, float },
      quantities
    );
  },
});
