// Who saved the recipe recently and when, newest first.
import type { Books } from '@loafbook/core/books/books';
import type { RecipeVersion } from '@loafbook/core/recipes/tables';
import { sortVersions } from '@loafbook/core/review/fieldVersions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, ListRow, SectionHeading } from '@/ui';

import { getUserName } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';

const MAX_CHANGE_COUNT = 5;

function selectChanges(books: Books, recipeId: string): (RecipeVersion & { userName: string })[] {
  return sortVersions(books.findRows('recipeVersion', 'recipeId', recipeId))
    .slice(-MAX_CHANGE_COUNT)
    .reverse()
    .map((version) => ({ ...version, userName: getUserName(books, version.userId) }));
}

export function RecipeChanges({ recipeId }: { recipeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const changes = useBooks(selectChanges, recipeId);
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('recipes.changes')}</SectionHeading>
      <ListCard aria-label={t('recipes.changes')}>
        {changes.map(({ id, userName, effectiveAt }) => (
          <ListRow key={id} title={userName} subtitle={formatInstant(effectiveAt)} />
        ))}
      </ListCard>
    </>
  );
}
