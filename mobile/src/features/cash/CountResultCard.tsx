// How a closed shift's count compares with the cash expected.
import { calculateExpectedCash } from '@loafbook/core/cash/shifts';
import type { Shift } from '@loafbook/core/cash/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { LeadCard } from '@/ui';

import { getCountResult } from './shiftDetails';

const OUTCOME_COLORS = { short: 'orange', over: 'yellow', exact: 'teal' } as const;

export function CountResultCard({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  if (shift.countedCash === null) return null;
  const { outcome, difference } = getCountResult(shift);
  const counted = formatMoney(shift.countedCash);
  const expected = formatMoney(calculateExpectedCash(shift));
  return (
    <LeadCard
      color={OUTCOME_COLORS[outcome]}
      overline={t(`cash.result.${outcome}`)}
      figure={outcome === 'exact' ? counted : formatMoney(difference)}
      caption={t('cash.result.caption', { counted, expected })}
    />
  );
}
