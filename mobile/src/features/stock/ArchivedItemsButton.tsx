// Opens the archived items. Hidden when there are none.
import type { Books } from '@loafbook/core/books/books';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button } from '@/ui';

function hasArchivedItems(books: Books): boolean {
  return books.listRows('item').some((item) => item.archived);
}

export function ArchivedItemsButton(): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useBooks(hasArchivedItems);
  if (!isVisible) return null;
  return (
    <Button
      variant="dashed"
      size="small"
      icon="archive"
      label={t('stock.archive.title')}
      onPress={() => router.push('/stock/archived')}
    />
  );
}
