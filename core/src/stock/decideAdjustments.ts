import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createLinesSchema, idSchema } from '../schemas';
import { decideAdjustment } from './adjustments';

export const decideAdjustments = defineRecord({
  permission: 'supervise',
  schema: z.object({
    requestIds: createLinesSchema(idSchema),
    status: z.enum(['approved', 'declined']),
  }),

  checkAndMove(context, { requestIds, status }) {
    for (const requestId of requestIds) {
      const request = requireRow(context.books, 'adjustmentRequest', requestId);
      if (request.status === 'pending') decideAdjustment(context, request, status);
      else if (request.status !== status) throw new Refusal('already_decided', { requestId });
    }
  },
});
