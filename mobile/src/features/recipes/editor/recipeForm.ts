// The recipe editor's values, and their conversion to and from a recipe's content.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import { LIMITS } from '@loafbook/core/limits';
import type { Quantity } from '@loafbook/core/quantity';
import { getRecipeContent } from '@loafbook/core/recipes/content';
import { calculateRecipeCost, type RecipeCost } from '@loafbook/core/recipes/costing';
import { findLineUnit } from '@loafbook/core/recipes/lineUnits';
import { ENTRY_UNIT_KINDS, formatUnitCount, getEntryUnit } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18next } from '@/i18n';

import {
  createQuantityField,
  createTextField,
  createUnitsField,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import { selectItem } from '../recipeView';

const lineSchema = z
  .object({ item: z.custom<Item>(), quantity: z.string(), unit: z.enum(ENTRY_UNIT_KINDS) })
  .transform(({ item, quantity, unit }, context) => {
    const quantityField = createQuantityField(getEntryUnit(item, unit).size);
    const qty = parseDependentField(quantityField, quantity, context, ['quantity']);
    if (item.unitCost && (qty / item.unitCost.qty) * item.unitCost.amount > LIMITS.money) {
      const message = i18next.t('forms.quantity.tooLarge');
      context.addIssue({ code: 'custom', message, path: ['quantity'] });
    }
    return { itemId: item.id, qty };
  });

const outputSchema = z.object({ itemId: z.string(), expectedUnits: createUnitsField() });

export const recipeFormSchema = z.object({
  name: createTextField(),
  batchLabel: createTextField(LIMITS.unitNameLength),
  lines: z.array(lineSchema).min(1, i18next.t('recipes.editor.noLines')),
  outputs: z.array(outputSchema).min(1, i18next.t('recipes.editor.noOutputs')),
});

export type LineValues = z.input<typeof lineSchema>;
export type RecipeValues = z.input<typeof recipeFormSchema>;
export type ParsedRecipe = z.output<typeof recipeFormSchema>;
export type RecipeForm = UseFormReturn<RecipeValues, unknown, ParsedRecipe>;

function convertLineToValues(item: Item, qty: Quantity): LineValues {
  const unit = findLineUnit(item, qty);
  return { item, quantity: formatUnitCount(qty, unit), unit: unit.kind };
}

export function selectRecipeValues(books: Books, recipeId: string): RecipeValues | undefined {
  const recipe = books.getRow('recipe', recipeId);
  if (!recipe) return undefined;
  const { lines, outputs } = getRecipeContent(books, recipeId);
  return {
    name: recipe.name,
    batchLabel: recipe.batchLabel,
    lines: lines.map(({ itemId, qty }) => convertLineToValues(selectItem(books, itemId), qty)),
    outputs: outputs.map(({ itemId, expectedUnits }) => ({
      itemId,
      expectedUnits: formatDecimal(expectedUnits),
    })),
  };
}

/** Costs the lines and outputs that are valid so far. Undefined until one line is. */
export function selectDraftCost(
  books: Books,
  lines: LineValues[],
  outputs: RecipeValues['outputs']
): RecipeCost | undefined {
  const content = {
    lines: lines.flatMap((line) => lineSchema.safeParse(line).data ?? []),
    outputs: outputs.flatMap((output) => outputSchema.safeParse(output).data ?? []),
  };
  return content.lines.length > 0 ? calculateRecipeCost(books, content) : undefined;
}
