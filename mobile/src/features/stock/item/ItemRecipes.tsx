// The recipes that use or make an item. A device whose member may not read recipes holds none.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { convertUnitsToQuantity, formatQuantity, type Quantity } from '@loafbook/core/quantity';
import { getRecipeContent, listRecipesWithItem } from '@loafbook/core/recipes/content';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { normalizeName } from '@loafbook/core/search';
import { isProduct, type Item } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, ListRow, SectionHeading } from '@/ui';

function selectUsages(books: Books, itemId: string): { recipe: Recipe; qty: Quantity }[] {
  const recipes = listRecipesWithItem(books, itemId).filter((recipe) => recipe.active);
  return sortBy(recipes, ({ name }) => normalizeName(name)).map((recipe) => {
    const { lines, outputs } = getRecipeContent(books, recipe.id);
    const usedQty = lines.find((line) => line.itemId === itemId)?.qty;
    const expectedUnits = outputs.find((output) => output.itemId === itemId)?.expectedUnits ?? 0;
    return { recipe, qty: usedQty ?? convertUnitsToQuantity(expectedUnits) };
  });
}

export function ItemRecipes({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const usages = useBooks(selectUsages, item.id);
  if (usages.length === 0) return null;

  const title = t(isProduct(item) ? 'stock.item.madeBy' : 'stock.item.usedIn');
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ListCard aria-label={title}>
        {usages.map(({ recipe, qty }) => (
          <ListRow
            key={recipe.id}
            title={recipe.name}
            value={formatQuantity(qty, item.recipeUnit)}
            valueCaption={t('stock.item.perBatch', { batch: recipe.batchLabel })}
            hasChevron
            onPress={() => router.push(`/recipes/${recipe.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
