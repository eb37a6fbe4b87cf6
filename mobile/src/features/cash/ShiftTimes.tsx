// When a shift ran, and who closed it if that was someone else.
import type { Shift } from '@loafbook/core/cash/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Text } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

export function ShiftTimes({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const closingUserId = shift.closedBy ?? shift.userId;
  const name = useBooks(getUserName, closingUserId);
  const from = formatInstant(shift.openedAt);
  return (
    <Text variant="caption" color="secondary" align="center">
      {joinDetails(
        shift.closedAt
          ? t('dates.range.fromTo', { from, to: formatInstant(shift.closedAt) })
          : from,
        closingUserId !== shift.userId && t('cash.result.closedBy', { name })
      )}
    </Text>
  );
}
