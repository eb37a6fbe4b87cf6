// A closed trip in a list, with what it was short of in bread and cash together.
import { calculateTripResult } from '@loafbook/core/distribution/tripResult';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { ZERO_MONEY } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

export function PastTripRow({ entry }: { entry: HistoryEntry<'trip'> }): ReactElement {
  const { row: trip, children } = entry;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const vanName = useBooks(getRowName, 'outlet', trip.outletId);
  const driverName = useBooks(getRowName, 'member', trip.driverMemberId);
  const shift = children.shift?.[0];
  const isCashCounted = typeof shift?.countedCash === 'number';
  const totalShort = shift
    ? calculateTripResult(children.tripLine ?? [], shift).totalShort
    : ZERO_MONEY;
  return (
    <ListRow
      title={joinDetails(vanName, driverName)}
      subtitle={formatInstant(trip.openedAt)}
      hasChevron
      onPress={() => router.navigate(`/trip/${trip.id}`)}
    >
      <Row gap="xs" wrap>
        {totalShort > 0 && (
          <StatusBadge
            status="error"
            label={t('cash.outcome.short', { amount: formatMoney(totalShort) })}
          />
        )}
        {totalShort === 0 && isCashCounted && (
          <StatusBadge status="success" label={t('trip.result.nothingShort')} />
        )}
        {!isCashCounted && <StatusBadge status="warning" label={t('vans.cashUncounted')} />}
        {trip.confirmedAt === null && (
          <StatusBadge status="neutral" icon="clock" label={t('trip.confirm.pendingBadge')} />
        )}
      </Row>
    </ListRow>
  );
}
