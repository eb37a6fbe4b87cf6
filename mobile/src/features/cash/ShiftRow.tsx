// One shift in a list, with the result of its count.
import type { Shift } from '@loafbook/core/cash/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { getCountResult, selectOutletName, selectShiftHref } from './shiftDetails';

const OUTCOME_STATUSES = { short: 'error', over: 'warning', exact: 'success' } as const;

interface ShiftRowProps {
  shift: Shift;
  showsName: boolean;
}

export function ShiftRow({ shift, showsName }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const openingTime = useDateFormat().formatInstant(shift.openedAt);
  const userName = useBooks(getUserName, shift.userId);
  const outletName = useBooks(selectOutletName, shift);
  const href = useBooks(selectShiftHref, shift.id);
  const { outcome, difference } = getCountResult(shift);
  return (
    <ListRow
      title={showsName ? userName : openingTime}
      subtitle={joinDetails(showsName && openingTime, outletName)}
      hasChevron
      onPress={() => router.navigate(href)}
    >
      <Row>
        {shift.status === 'open' ? (
          <StatusBadge status="neutral" icon="clock" label={t('cash.list.open')} />
        ) : (
          <StatusBadge
            status={OUTCOME_STATUSES[outcome]}
            label={t(`cash.outcome.${outcome}`, { amount: formatMoney(difference) })}
          />
        )}
      </Row>
    </ListRow>
  );
}
