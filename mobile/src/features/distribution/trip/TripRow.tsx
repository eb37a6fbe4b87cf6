// One closed trip in a list, with its result.
import { calculateTripResult } from '@loafbook/core/distribution/tripResult';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

import { useDateFormat } from '../../shared/useDateFormat';
import { selectTripDetails } from './tripDetails';

export function TripRow({ entry }: { entry: HistoryEntry<'trip'> }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const details = useBooks(selectTripDetails, entry.row.id, entry);
  if (!details) return null;
  const { trip, lines, shift, vanName } = details;
  const { totalShort } = calculateTripResult(lines, shift);
  return (
    <ListRow
      title={formatInstant(trip.openedAt)}
      subtitle={vanName}
      hasChevron
      onPress={() => router.navigate(`/trip/${trip.id}`)}
    >
      <Row wrap gap="xs">
        {totalShort > 0 ? (
          <StatusBadge
            status="error"
            label={t('cash.outcome.short', { amount: formatMoney(totalShort) })}
          />
        ) : (
          <StatusBadge status="success" label={t('trip.result.nothingShort')} />
        )}
        {!trip.confirmedAt && (
          <StatusBadge status="neutral" icon="clock" label={t('trip.confirm.pendingBadge')} />
        )}
      </Row>
    </ListRow>
  );
}
