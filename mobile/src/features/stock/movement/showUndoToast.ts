import { isReversible } from '@loafbook/core/stock/undoMovements';

import { submitWithOverride } from '@/features/override/submitWithOverride';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';
import { showToast } from '@/ui';

async function undoMovements(movementIds: string[]): Promise<void> {
  const result = await submitWithOverride('stock.undo', { movementIds });
  if (result.ok) showToast(i18next.t('movements.undo.done'));
  else showToast(result.message, { status: 'error' });
}

/** Confirms a saved record, and offers to undo all of its movements. */
export function showUndoToast(message: string, recordId: string): void {
  const movements = getBooks().findRows('movement', 'refId', recordId).filter(isReversible);
  showToast(message, { onUndo: () => void undoMovements(movements.map(({ id }) => id)) });
}
