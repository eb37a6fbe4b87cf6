import { normalizeName } from '@loafbook/core/search';
import { findItemByName } from '@loafbook/core/stock/itemNames';
import type { Item } from '@loafbook/core/stock/tables';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';
import { requestConfirmation } from '@/ui';

/** Asks before an item takes the name of another. Resolves to true if `name` is unique or unchanged. */
export async function confirmName(name: string, original: Item | undefined): Promise<boolean> {
  if (original && normalizeName(original.name) === normalizeName(name)) return true;
  const duplicate = findItemByName(getBooks(), name);
  if (!duplicate) return true;

  const { t } = i18next;
  return requestConfirmation({
    title: t('stock.duplicate.title', { name: duplicate.name }),
    message: duplicate.archived
      ? t('stock.duplicate.archived')
      : t('stock.duplicate.active', { category: t(`stock.categories.${duplicate.category}`) }),
    confirmLabel: t('stock.duplicate.confirm'),
    cancelLabel: t('stock.duplicate.cancel'),
  });
}
