// Common supplies in the sizes that Nigerian markets sell. They have no prices, which vary weekly.
import type { RecipeUnit } from '@loafbook/core/quantity';
import type { ItemCategory } from '@loafbook/core/stock/tables';

import type stock from '@/i18n/en/stock.json';

export interface StarterItem {
  /** The key of its name and its purchase unit. */
  key: keyof typeof stock.starters.items;
  recipeUnit: RecipeUnit;
  /** Recipe units in one purchase unit. */
  unitCount: number;
}

export const STARTER_ITEMS: Record<ItemCategory, StarterItem[]> = {
  raw: [
    { key: 'flour', recipeUnit: 'g', unitCount: 50_000 },
    { key: 'sugar', recipeUnit: 'g', unitCount: 50_000 },
    { key: 'eggs', recipeUnit: 'piece', unitCount: 30 },
    { key: 'oil', recipeUnit: 'ml', unitCount: 25_000 },
    { key: 'margarine', recipeUnit: 'g', unitCount: 15_000 },
    { key: 'yeast', recipeUnit: 'g', unitCount: 500 },
    { key: 'salt', recipeUnit: 'g', unitCount: 25_000 },
    { key: 'milkPowder', recipeUnit: 'g', unitCount: 25_000 },
    { key: 'improver', recipeUnit: 'g', unitCount: 500 },
    { key: 'flavour', recipeUnit: 'ml', unitCount: 500 },
  ],
  packaging: [
    { key: 'breadBags', recipeUnit: 'piece', unitCount: 100 },
    { key: 'labels', recipeUnit: 'piece', unitCount: 1000 },
    { key: 'cakeBoxes', recipeUnit: 'piece', unitCount: 50 },
    { key: 'carrierBags', recipeUnit: 'piece', unitCount: 100 },
  ],
  finished: [],
};
