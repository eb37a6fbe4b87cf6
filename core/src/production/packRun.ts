import { z } from 'zod';

import { requireRow } from '../books/books';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema } from '../schemas';
import { addCostVersion } from '../stock/costs';
import { depositStock, settleShortfall } from '../stock/deposits';
import { applyOutputCosts } from './outputCosts';
import { getFrozenUnitCost, matchOutputCounts, outputCountsSchema } from './outputs';

const schema = z.object({
  runId: idSchema,
  outputs: outputCountsSchema,
  /** Some of these units were already sold, on the strength of a shortfall adjustment. */
  settlesShortfall: z.boolean().optional(),
});

export const packRun = defineRecord({
  permission: 'runProduction',
  schema,

  checkAndMove(context, pack) {
    const { books, author, at } = context;
    const { runId } = pack;
    const run = requireRow(books, 'productionRun', runId);
    const counts = matchOutputCounts(books, runId, pack.outputs);

    const isDecided = run.packedAt !== null || run.stage === 'cancelled';
    if (isDecided && context.isLate('productionRun', runId)) {
      if (counts.some(({ output, units }) => output.actual !== units)) {
        flagRecord(context, { code: 'conflicting_pack', runId, outputs: pack.outputs });
      }
      return;
    }
    if (run.packedAt !== null) throw new Refusal('already_packed', { runId });
    if (run.stage !== 'packaging') throw new Refusal('wrong_stage', { runId, stage: run.stage });

    books.putRow('productionRun', { ...run, packedAt: at, packedBy: author.userId });
    for (const { output, units } of counts) {
      books.putRow('runOutput', { ...output, actual: units });
      if (units === 0) continue;
      const movement = depositStock(context, {
        key: output.productItemId,
        item: requireRow(books, 'item', output.productItemId),
        outletId: run.outletId,
        qty: convertUnitsToQuantity(units),
        type: 'production_output',
        refId: runId,
      });
      if (pack.settlesShortfall) settleShortfall(context, movement);
    }
  },

  applyCosts(context) {
    applyOutputCosts(context);
    for (const output of context.books.listWrittenRows('runOutput')) {
      const unitCost = getFrozenUnitCost(output);
      addCostVersion(context, output.productItemId, {
        unitCost,
        source: 'run',
        effectiveAt: context.at,
      });
    }
  },
});
