// Deleting, archiving and restoring an item, with their confirmations and toasts.
import { formatStockQuantity } from '@loafbook/core/quantity';
import { hasItemHistory } from '@loafbook/core/stock/removeItem';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import type { Item } from '@loafbook/core/stock/tables';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';
import { submitRecord } from '@/state/records';
import { closeSheet, requestConfirmation, showToast } from '@/ui';

export async function restoreItem({ id, name }: Item): Promise<void> {
  const result = await submitRecord('item.restore', { itemId: id });
  if (result.ok) showToast(i18next.t('stock.archive.restored', { name }));
  else showToast(result.message, { status: 'error' });
}

/** Asks first, and closes the item's sheet on success. */
export async function removeItem({ item, qty }: StockSummary): Promise<void> {
  const { t } = i18next;
  const { id: itemId, name } = item;
  const action = hasItemHistory(getBooks(), itemId) ? 'archive' : 'delete';
  const sentences: string[] = [t(`stock.removal.${action}.message`)];
  if (qty > 0)
    sentences.push(t('stock.removal.stockLeft', { quantity: formatStockQuantity(qty, item) }));
  const isConfirmed = await requestConfirmation({
    title: t(`stock.removal.${action}.title`, { name }),
    message: sentences.join(' '),
    confirmLabel: t(`stock.removal.${action}.confirm`),
    isDestructive: true,
  });
  if (!isConfirmed) return;

  const result = await submitRecord('item.remove', { itemId });
  if (!result.ok) return showToast(result.message, { status: 'error' });
  closeSheet();
  showToast(t(`stock.removal.${action}.done`, { name }), {
    onUndo: action === 'archive' ? () => restoreItem(item) : undefined,
  });
}
