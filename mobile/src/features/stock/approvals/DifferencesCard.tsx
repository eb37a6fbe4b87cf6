// The net value of an adjustment's or a count's differences.
import { toMoney } from '@loafbook/core/money';
import { sumDifferences, type Difference } from '@loafbook/core/stock/differences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useFormatMoney } from '@/state/books';
import { LeadCard } from '@/ui';

export function DifferencesCard({ differences }: { differences: Difference[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { changedCount, unvaluedCount, value } = sumDifferences(differences);
  if (changedCount === 0)
    return <LeadCard color="teal" title={t('movements.differences.allMatch')} />;

  const changedText = t('movements.differences.changed', { count: changedCount });
  if (value === 0) return <LeadCard color="yellow" title={changedText} />;
  return (
    <LeadCard
      color="yellow"
      overline={t(value < 0 ? 'movements.differences.short' : 'movements.differences.over')}
      figure={formatMoney(toMoney(Math.abs(value)))}
      caption={joinDetails(
        changedText,
        unvaluedCount > 0 && t('movements.differences.unvalued', { count: unvaluedCount })
      )}
    />
  );
}
