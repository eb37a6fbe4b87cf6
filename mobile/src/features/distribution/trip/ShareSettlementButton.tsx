// Shares a closed trip's result, counts and cash as text.
import { calculateTripResult } from '@loafbook/core/distribution/tripResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { IconButton } from '@/ui';

import { listSummaryLines } from '../../cash/summaryLines';
import { joinDetails } from '../../shared/names';
import { shareMessage } from '../../shared/shareMessage';
import { useDateFormat } from '../../shared/useDateFormat';
import { describeLine, describeTripResult } from './describeSettlement';
import type { TripDetails } from './tripDetails';

export function ShareSettlementButton({ details }: { details: TripDetails }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatFullInstant } = useDateFormat();

  async function shareSettlement(): Promise<void> {
    const { trip, shift, lines, vanName, driverName } = details;
    const result = calculateTripResult(lines, shift);
    const textLines = [
      joinDetails(vanName, driverName, formatFullInstant(trip.openedAt)),
      t('cash.share.line', {
        label: t('trip.result.short'),
        amount: formatMoney(result.totalShort),
      }),
      describeTripResult(result, formatMoney),
      ...lines.map((line) => describeLine(line, true)),
      ...listSummaryLines(shift, { isTrip: true }).map(([name, amount]) =>
        t('cash.share.line', { label: t(`cash.tally.${name}`), amount: formatMoney(amount) })
      ),
    ];
    await shareMessage(textLines.filter(Boolean).join('\n'), {
      copied: t('cash.share.copied'),
      failed: t('cash.share.failed'),
    });
  }

  return <IconButton icon="share-2" label={t('trip.share')} onPress={shareSettlement} />;
}
