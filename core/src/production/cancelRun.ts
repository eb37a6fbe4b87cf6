import { z } from 'zod';

import { requireRow } from '../books/books';
import { hasPermission } from '../permissions';
import { convertUnitsToQuantity, toQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, reasonSchema } from '../schemas';
import { depositStock } from '../stock/deposits';
import { getMovementCost, getMovementId, postMovement, stampMovement } from '../stock/movements';
import { withdrawStock } from '../stock/withdrawals';
import { listRunOutputs } from './outputs';
import type { ProductionRun } from './tables';

const WASTE = { type: 'waste', cause: 'cancelled_run' } as const;

/** After Mixing the ingredients are gone, so an equal waste follows each reversal. */
function reverseInputs(context: RuleContext, run: ProductionRun, reason: string): void {
  for (const { itemId, qty } of run.inputs) {
    const item = requireRow(context.books, 'item', itemId);
    const line = { key: itemId, item, outletId: run.outletId, refId: run.id, reason };
    const reversesId = getMovementId(run.id, itemId);
    const reversal = { ...line, qty, type: 'production_use', reversesId } as const;
    if (run.stage === 'mixing') {
      depositStock(context, reversal);
    } else {
      postMovement(context, reversal);
      postMovement(context, { ...line, ...WASTE, qty: toQuantity(-qty) });
    }
  }
}

function wasteOutputs(context: RuleContext, run: ProductionRun, reason: string): void {
  for (const { productItemId: key, actual } of listRunOutputs(context.books, run.id)) {
    if (!actual) continue;
    const item = requireRow(context.books, 'item', key);
    const qty = convertUnitsToQuantity(actual);
    withdrawStock(context, {
      key,
      item,
      outletId: run.outletId,
      qty,
      ...WASTE,
      refId: run.id,
      reason,
    });
  }
}

export const cancelRun = defineRecord({
  permission: 'runProduction',
  schema: z.object({
    runId: idSchema,
    reason: reasonSchema,
    /** Whether the device showed the run as packed. Defaults to its state at the record's time. */
    seenPacked: z.boolean().optional(),
  }),

  checkAndMove(context, { runId, reason, seenPacked }) {
    const { books, at } = context;
    const run = requireRow(books, 'productionRun', runId);
    const { stage, packedAt } = run;
    const isLate = context.isLate('productionRun', runId);
    if (stage === 'cancelled') {
      if (isLate) return;
      throw new Refusal('wrong_stage', { runId, stage });
    }
    const isPackUnseen = packedAt !== null && !(seenPacked ?? packedAt <= at);
    if (isLate && isPackUnseen) {
      flagRecord(context, { code: 'conflicting_cancel', runId, reason });
      return;
    }
    if (stage !== 'mixing' && !hasPermission(context.author, 'supervise')) {
      refuseUnlessOverridden(context.override, { code: 'cancel_needs_manager', runId, stage });
    }

    if (packedAt === null) reverseInputs(context, run, reason);
    else wasteOutputs(context, run, reason);
    // A device that has pruned the run receives it again, and needs its outputs with it.
    for (const output of books.findRows('runOutput', 'runId', run.id))
      books.putRow('runOutput', output);
    books.putRow('productionRun', {
      ...run,
      stage: 'cancelled',
      stageChangedAt: at,
      finishedAt: at,
    });
    flagRecord(context, { code: 'run_cancelled', runId, stage, reason });
  },

  applyCosts(context, { runId }) {
    for (const movement of context.books.listWrittenRows('movement')) {
      if (movement.type !== 'waste' || movement.isProduct) continue;
      const useId = getMovementId(runId, movement.itemId);
      stampMovement(context, movement, getMovementCost(context.books, movement, useId));
    }
  },
});
