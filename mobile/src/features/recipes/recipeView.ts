// A recipe's content joined with its items and, for those who may see them, its costs.
import { requireRow, type Books } from '@loafbook/core/books/books';
import type { Money } from '@loafbook/core/money';
import { hasPermission } from '@loafbook/core/permissions';
import type { Quantity } from '@loafbook/core/quantity';
import { calculateBakersPercentages } from '@loafbook/core/recipes/bakersPercentages';
import { getRecipeContent } from '@loafbook/core/recipes/content';
import { calculateRecipeCost, type RecipeCost } from '@loafbook/core/recipes/costing';
import { scaleRecipe } from '@loafbook/core/recipes/scaling';
import type { Recipe } from '@loafbook/core/recipes/tables';
import type { Item } from '@loafbook/core/stock/tables';

import { selectMember } from '@/state/books';

export interface LineView {
  item: Item;
  qty: Quantity;
  /** Null if the item has no price, and undefined if the member may not see costs. */
  cost?: Money | null;
}

export interface RecipeView {
  lines: LineView[];
  outputs: { product: Item; expectedUnits: number }[];
  /** Undefined if the member may not see costs. */
  cost?: RecipeCost;
}

export function selectRecipe(books: Books, recipeId: string): Recipe | undefined {
  return books.getRow('recipe', recipeId);
}

export function selectItem(books: Books, itemId: string): Item {
  return requireRow(books, 'item', itemId);
}

export function selectRecipeView(books: Books, recipeId: string, batches: number): RecipeView {
  const content = scaleRecipe(getRecipeContent(books, recipeId), batches);
  const canSeeCost = hasPermission(selectMember(books), 'readFinance');
  const cost = canSeeCost ? calculateRecipeCost(books, content) : undefined;
  return {
    lines: content.lines.map(({ itemId, qty }, index) => ({
      item: selectItem(books, itemId),
      qty,
      cost: cost?.lines[index]?.cost,
    })),
    outputs: content.outputs.map(({ itemId, expectedUnits }) => ({
      product: selectItem(books, itemId),
      expectedUnits,
    })),
    cost,
  };
}

/** Uses one batch, so that rounding at a small scale cannot move a percentage. */
export function selectBakersPercentages(books: Books, recipeId: string): Map<string, number> {
  return calculateBakersPercentages(selectRecipeView(books, recipeId, 1).lines);
}
