// Who settled an entry, and when.
import type { Instant } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Text } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

interface SettlementCaptionProps {
  settledAt: Instant;
  settledBy: string;
}

export function SettlementCaption({ settledAt, settledBy }: SettlementCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const name = useBooks(getUserName, settledBy);
  return (
    <Text variant="captionBold">
      {joinDetails(t('review.settledBy', { name }), formatInstant(settledAt))}
    </Text>
  );
}
