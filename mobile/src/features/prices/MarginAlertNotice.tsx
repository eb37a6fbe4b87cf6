// The margin alerts of a recipe's products, shown until their margins recover.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { getRecipeContent } from '@loafbook/core/recipes/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Notice } from '@/ui';

import { describeMarginDrop } from './describeMarginDrop';

function selectNotices(
  books: Books,
  recipeId: string
): { id: string; title: string; body: string }[] {
  return getRecipeContent(books, recipeId).outputs.flatMap(({ itemId }) => {
    if (books.getRow('marginAlertState', itemId)?.status === 'healthy') return [];
    const alerts = books
      .findRows('alert', 'itemId', itemId)
      .filter((row) => row.kind === 'margin_drop');
    const alert = sortBy(alerts, ({ createdAt }) => createdAt).at(-1);
    if (alert?.details.recipeId !== recipeId) return [];
    return [{ id: alert.id, ...describeMarginDrop(books, itemId, alert.details) }];
  });
}

export function MarginAlertNotice({ recipeId }: { recipeId: string }): ReactElement {
  const { t } = useTranslation();
  const notices = useBooks(selectNotices, recipeId);
  const action = { label: t('prices.open'), onPress: () => router.push('/recipes/what-if') };
  return (
    <>
      {notices.map(({ id, title, body }, index) => (
        <Notice
          key={id}
          status="warning"
          title={title}
          message={body}
          action={index === notices.length - 1 ? action : undefined}
        />
      ))}
    </>
  );
}
