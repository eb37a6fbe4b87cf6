// Names the ingredients whose missing price leaves a recipe's cost unknown.
import type { Books } from '@loafbook/core/books/books';
import type { RecipeCost } from '@loafbook/core/recipes/costing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Notice } from '@/ui';

import { getRowName } from '@/features/shared/names';

function selectUnpricedNames(books: Books, { lines }: RecipeCost): string {
  const names = lines
    .filter((line) => line.cost === null)
    .map((line) => getRowName(books, 'item', line.itemId));
  return [...new Set(names)].join(', ');
}

export function MissingPriceNotice({ cost }: { cost: RecipeCost }): ReactElement | null {
  const { t } = useTranslation();
  const names = useBooks(selectUnpricedNames, cost);
  if (cost.isComplete) return null;
  return <Notice status="warning" message={t('recipes.cost.missingPrices', { names })} />;
}
