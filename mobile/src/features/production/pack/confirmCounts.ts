import { isImplausibleCount } from '@loafbook/core/production/yield';

import { getRowName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';
import { requestConfirmation } from '@/ui';

import type { Counts } from './countsForm';

/**
 * Asks once about every count that may be mistyped, without showing what was expected. Resolves to
 * true if there is none. `expectedUnits` is in the order of `outputs`.
 */
export async function confirmCounts(
  { outputs }: Counts,
  expectedUnits: number[]
): Promise<boolean> {
  const lines = outputs
    .filter(({ units }, index) => isImplausibleCount(units, expectedUnits[index] ?? units))
    .map(({ itemId, units }) =>
      i18next.t('production.pack.warning.line', {
        units,
        name: getRowName(getBooks(), 'item', itemId),
      })
    );
  if (lines.length === 0) return true;
  return requestConfirmation({
    title: i18next.t('production.pack.warning.title'),
    message: lines.join('\n'),
    confirmLabel: i18next.t('production.pack.warning.confirm'),
    cancelLabel: i18next.t('production.pack.warning.cancel'),
  });
}
