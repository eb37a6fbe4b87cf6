import { estimateDaysLeft } from '@loafbook/core/stock/daysLeft';
import { useTranslation } from 'react-i18next';

import { useBooks, useToday } from '@/state/books';

/** One week of use says little about a longer period than this. */
const MAX_ESTIMATE_DAYS = 90;

/** Returns "About 5 days left", or undefined if there is no estimate. */
export function useDaysLeftText(itemId: string, outletId?: string): string | undefined {
  const { t } = useTranslation();
  const count = useBooks(estimateDaysLeft, itemId, useToday(), outletId);
  if (count === null) return undefined;
  if (count === 0) return t('stock.daysLeft.underOne');
  if (count > MAX_ESTIMATE_DAYS) return t('stock.daysLeft.over', { count: MAX_ESTIMATE_DAYS });
  return t('stock.daysLeft.about', { count });
}
