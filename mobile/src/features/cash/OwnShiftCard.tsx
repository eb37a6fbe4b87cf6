// The member's shift at the working outlet, or the way to open one. It shows no takings.
import type { Books } from '@loafbook/core/books/books';
import type { Shift } from '@loafbook/core/cash/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { Button, LeadCard } from '@/ui';

import { useCounterTill } from '../sales/useTill';
import { joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { ShiftActions } from './ShiftActions';

function selectShift(books: Books, shiftId: string | null): Shift | undefined {
  return shiftId ? books.getRow('shift', shiftId) : undefined;
}

export function OwnShiftCard(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const shift = useBooks(selectShift, useCounterTill()?.shiftId ?? null);

  if (!shift) {
    return (
      <LeadCard color="yellow" title={t('cash.own.noneTitle')} caption={t('cash.own.noneMessage')}>
        <Button
          variant="dark"
          label={t('cash.open.title')}
          onPress={() => router.navigate('/shift/open')}
        />
      </LeadCard>
    );
  }
  return (
    <LeadCard
      color="teal"
      title={t('cash.own.open')}
      caption={joinDetails(
        formatInstant(shift.openedAt),
        t('cash.own.float', { amount: formatMoney(shift.tally.float) })
      )}
    >
      <ShiftActions shiftId={shift.id} />
    </LeadCard>
  );
}
