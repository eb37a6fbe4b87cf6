import { z } from 'zod';

import { requireRow } from '../books/books';
import { sumMoney } from '../money';
import { getRecipeContentAt } from '../recipes/content';
import { allocateBatchCost } from '../recipes/costing';
import { batchesSchema, scaleRecipe } from '../recipes/scaling';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { getFieldValueAt } from '../review/fieldVersions';
import { daySchema, idSchema } from '../schemas';
import { stampRemainingMovements } from '../stock/movements';
import { withdrawStock } from '../stock/withdrawals';
import { getRunOutputId, listRunOutputs } from './outputs';

export const startRun = defineRecord({
  permission: 'runProduction',
  schema: z.object({
    recipeId: idSchema,
    /** The version that the device showed. Defaults to the one in force at the record's time. */
    recipeVersionId: idSchema.optional(),
    outletId: idSchema,
    batches: batchesSchema,
    plannedDay: daySchema.optional(),
  }),

  checkAndMove(context, { recipeId, recipeVersionId, outletId, batches, plannedDay }) {
    const { books, recordId: runId, at } = context;
    requireOutlet(context, outletId);
    const recipe = requireRow(books, 'recipe', recipeId);
    if (!recipe.active && !context.isLate('recipe', recipeId)) {
      throw new Refusal('recipe_inactive', { recipeId });
    }
    const scaled = scaleRecipe(getRecipeContentAt(books, recipe, at, recipeVersionId), batches);
    const inputs = scaled.lines.filter((line) => line.qty > 0);

    scaled.outputs.forEach(({ itemId, expectedUnits }, ordinal) => {
      if (expectedUnits === 0) throw new Refusal('batch_too_small', { itemId, batches });
      books.putRow('runOutput', {
        id: getRunOutputId(runId, itemId),
        runId,
        productItemId: itemId,
        expected: expectedUnits,
        actual: null,
        ordinal,
      });
    });
    for (const { itemId, qty } of inputs) {
      const item = requireRow(books, 'item', itemId);
      withdrawStock(context, { key: itemId, item, outletId, qty, type: 'production_use' });
    }
    books.putRow('productionRun', {
      id: runId,
      recipeId,
      outletId,
      batches,
      plannedDay: plannedDay ?? null,
      inputs,
      stage: 'mixing',
      stageChangedAt: at,
      startedBy: context.author.userId,
      startedAt: at,
      packedBy: null,
      packedAt: null,
      finishedAt: null,
    });
  },

  applyCosts(context) {
    const { books, recordId: runId, at } = context;
    const ingredientMovements = stampRemainingMovements(context).filter(
      (movement) => movement.type === 'production_use'
    );
    const costTotal = sumMoney(ingredientMovements, (movement) => -movement.value);
    books.putRow('productionRun', { ...requireRow(books, 'productionRun', runId), costTotal });

    const pricedOutputs = listRunOutputs(books, runId).map(({ productItemId, expected }) => {
      const product = requireRow(books, 'item', productItemId);
      const retailPrice = getFieldValueAt(books, product, 'retailPrice', at);
      return { itemId: productItemId, expectedUnits: expected, retailPrice };
    });
    for (const { itemId, share } of allocateBatchCost(costTotal, pricedOutputs)) {
      const output = requireRow(books, 'runOutput', getRunOutputId(runId, itemId));
      books.putRow('runOutput', { ...output, costShare: share });
    }
  },
});
