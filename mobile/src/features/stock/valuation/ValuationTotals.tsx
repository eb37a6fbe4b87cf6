// The valuation's total, and the lists by category and by outlet that each add up to it.
import { formatDay, type Day } from '@loafbook/core/calendar';
import {
  groupLinesByOutlet,
  listValuationCategories,
  sumLines,
  type ValuationLine,
} from '@loafbook/core/stock/valuationLines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useFormatMoney, useMember } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { LeadCard, ListCard, ListRow, SectionHeading } from '@/ui';

import { joinDetails } from '../../shared/names';
import { getCategoryLabel, getLocationLabel, getScope } from './valuationLabels';

interface ValuationTotalsProps {
  lines: ValuationLine[];
  day: Day | undefined;
  unpricedCount: number;
}

export function ValuationTotals({ lines, day, unpricedCount }: ValuationTotalsProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const outlets = useOutlets();
  const categories = listValuationCategories(useMember());
  const outletGroups = groupLinesByOutlet(lines);
  return (
    <>
      <LeadCard
        color="teal"
        overline={t(`valuation.${day ? 'worthThen' : 'worthNow'}.${getScope(categories)}`)}
        figure={formatMoney(sumLines(lines))}
        caption={joinDetails(
          day && t('valuation.endOfDay', { day: formatDay(day, 'withYear') }),
          unpricedCount > 0 && t('stock.list.unpriced', { count: unpricedCount })
        )}
      />
      <SectionHeading>{t('valuation.byCategory')}</SectionHeading>
      <ListCard aria-label={t('valuation.byCategory')}>
        {categories.map((category) => (
          <ListRow
            key={category}
            title={getCategoryLabel(category)}
            value={formatMoney(sumLines(lines, category))}
          />
        ))}
      </ListCard>
      {outlets.length > 1 && outletGroups.length > 0 && (
        <>
          <SectionHeading>{t('valuation.byOutlet')}</SectionHeading>
          <ListCard aria-label={t('valuation.byOutlet')}>
            {outletGroups.map(([outletId, group]) => (
              <ListRow
                key={outletId ?? 'inTransit'}
                title={getLocationLabel(getBooks(), outletId)}
                value={formatMoney(sumLines(group))}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
