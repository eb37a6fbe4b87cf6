import { z } from 'zod';

import { requireRow } from '../books/books';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, reasonSchema } from '../schemas';
import { changeStock } from '../stock/withdrawals';
import { applyOutputCosts } from './outputCosts';
import { getPackedUnits, matchOutputCounts, outputCountsSchema } from './outputs';

/** Corrects a mistyped yield as of the time of packing, so that day's figures become right. */
export const correctRun = defineRecord({
  permission: 'supervise',
  schema: z.object({ runId: idSchema, outputs: outputCountsSchema, reason: reasonSchema }),

  checkAndMove(context, { runId, outputs, reason }) {
    const { books } = context;
    const { stage, packedAt, outletId } = requireRow(books, 'productionRun', runId);
    if (stage === 'cancelled') throw new Refusal('wrong_stage', { runId, stage });
    if (packedAt === null) throw new Refusal('run_not_packed', { runId });

    for (const { output, units } of matchOutputCounts(books, runId, outputs)) {
      if (units === output.actual) continue;
      books.putRow('runOutput', { ...output, actual: units });
      changeStock(context, {
        key: output.productItemId,
        item: requireRow(books, 'item', output.productItemId),
        outletId,
        qty: convertUnitsToQuantity(units - getPackedUnits(output)),
        type: 'production_output',
        refId: runId,
        reason,
        createdAt: packedAt,
      });
    }
  },

  applyCosts: applyOutputCosts,
});
