// One row per ingredient and product of each recipe, for one batch.
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { getRecipeContent } from '@loafbook/core/recipes/content';
import type { Recipe } from '@loafbook/core/recipes/tables';

import { toCsvRows, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

const { t } = i18next;

export function buildRecipesCsv(recipes: readonly Recipe[]): CsvContent {
  const books = getBooks();
  const records = recipes.flatMap((recipe) => {
    function toRecord(type: 'uses' | 'makes', itemId: string, quantity: number): CsvRecord {
      const item = books.getRow('item', itemId);
      return {
        recipe: recipe.name,
        batch: recipe.batchLabel,
        type: t(`exports.recipeLines.${type}`),
        item: item?.name,
        quantity,
        unit: item?.recipeUnit,
        status: recipe.active ? null : t('recipes.inactive'),
      };
    }
    const { lines, outputs } = getRecipeContent(books, recipe.id);
    return [
      ...lines.map(({ itemId, qty }) => toRecord('uses', itemId, convertQuantityToUnits(qty))),
      ...outputs.map(({ itemId, expectedUnits }) => toRecord('makes', itemId, expectedUnits)),
    ];
  });
  return { title: t('recipes.title'), rows: toCsvRows(records) };
}
