import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord, requirePermission } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createUniqueItemLinesSchema, idSchema, positiveQuantitySchema } from '../schemas';
import { isProduct } from '../stock/tables';
import { sendDispatch } from './dispatches';

/** Sends products or materials to a store or shop. A van is loaded by `trip.dispatch`. */
export const sendStock = defineRecord({
  permission: 'sendStock',
  schema: z.object({
    fromOutletId: idSchema,
    toOutletId: idSchema,
    lines: createUniqueItemLinesSchema(z.object({ itemId: idSchema, qty: positiveQuantitySchema })),
  }),

  checkAndMove(context, { lines, ...outlets }) {
    const destination = requireRow(context.books, 'outlet', outlets.toOutletId);
    if (destination.kind === 'van')
      throw new Refusal('invalid_destination', { outletId: destination.id });
    const hasMaterials = lines.some(
      ({ itemId }) => !isProduct(requireRow(context.books, 'item', itemId))
    );
    if (hasMaterials) requirePermission(context.author, 'manageStock');
    sendDispatch(context, { ...outlets, tripId: null, driverMemberId: null }, lines);
  },
});
