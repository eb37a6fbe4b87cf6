// What a closed trip charges to its driver, with products and cash named apart.
import { calculateTripResult } from '@loafbook/core/distribution/tripResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { LeadCard } from '@/ui';

import { describeTripResult } from './describeSettlement';
import type { TripDetails } from './tripDetails';

export function TripResultCard({ details }: { details: TripDetails }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const result = calculateTripResult(details.lines, details.shift);
  const caption = describeTripResult(result, formatMoney) || undefined;
  return result.totalShort > 0 ? (
    <LeadCard
      color="orange"
      overline={t('trip.result.short')}
      figure={formatMoney(result.totalShort)}
      caption={caption}
    />
  ) : (
    <LeadCard color="teal" title={t('trip.result.nothingShort')} caption={caption} />
  );
}
