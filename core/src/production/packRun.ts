import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { postLoss } from '../finance/losses';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { createUniqueItemLinesSchema, idSchema, unitsSchema } from '../schemas';
import { addCostVersion } from '../stock/costs';
import { depositStock, settleShortfall } from '../stock/deposits';
import { stampMovement } from '../stock/movements';
import { getFrozenUnitCost, listRunOutputs } from './outputs';
import type { RunOutput } from './tables';
import { calculateYieldLoss } from './yield';

const schema = z.object({
  runId: idSchema,
  outputs: createUniqueItemLinesSchema(z.object({ itemId: idSchema, units: unitsSchema })),
  /** Some of these units were already sold, on the strength of a shortfall adjustment. */
  settlesShortfall: z.boolean().optional(),
});

/** Pairs every output of the run with its count. A missing or unknown product is refused. */
function matchCounts(
  books: Books,
  { runId, outputs: counts }: z.output<typeof schema>
): { output: RunOutput; units: number }[] {
  const outputs = listRunOutputs(books, runId);
  if (counts.length !== outputs.length) throw new Refusal('outputs_mismatch', { runId });
  return outputs.map((output) => {
    const count = counts.find(({ itemId }) => itemId === output.productItemId);
    if (!count) throw new Refusal('outputs_mismatch', { runId });
    return { output, units: count.units };
  });
}

export const packRun = defineRecord({
  permission: 'runProduction',
  schema,

  checkAndMove(context, pack) {
    const { books, author, at } = context;
    const { runId } = pack;
    const run = requireRow(books, 'productionRun', runId);
    const counts = matchCounts(books, pack);

    if (run.packedAt !== null) {
      if (!context.isLate('productionRun', runId)) throw new Refusal('already_packed', { runId });
      if (counts.some(({ output, units }) => output.actual !== units)) {
        flagRecord(context, { code: 'conflicting_pack', runId, outputs: pack.outputs });
      }
      return;
    }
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

  applyCosts(context, { runId }) {
    const { books, at } = context;
    const run = requireRow(books, 'productionRun', runId);
    for (const output of books.listWrittenRows('runOutput')) {
      const itemId = output.productItemId;
      const unitCost = getFrozenUnitCost(output);
      const movement = books.listWrittenRows('movement').find((row) => row.itemId === itemId);
      if (movement) stampMovement(context, movement, unitCost);
      addCostVersion(context, itemId, { unitCost, source: 'run', effectiveAt: at });
      postLoss(context, itemId, {
        kind: 'yield',
        amount: calculateYieldLoss(output),
        outletId: run.outletId,
        itemId,
        refId: runId,
        userId: run.startedBy,
      });
    }
  },
});
