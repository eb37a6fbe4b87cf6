// One entry of a staff account. A charge opens the shift or trip that it came from.
import type { StaffEntry } from '@loafbook/core/cash/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow } from '@/ui';

import { getUserName, joinDetails } from '../../shared/names';
import { useDateFormat } from '../../shared/useDateFormat';
import { selectShiftHref } from '../shiftDetails';
import { getEntryTitle } from './getEntryTitle';

export function StaffEntryRow({ entry }: { entry: StaffEntry }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const name = useBooks(getUserName, entry.enteredBy);
  const href = useBooks(selectShiftHref, entry.refId);
  const isCharge = entry.action === 'charge';
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={joinDetails(
        formatInstant(entry.createdAt),
        entry.enteredBy !== entry.userId && t('cash.accounts.enteredBy', { name }),
        entry.note
      )}
      value={formatMoney(entry.amount)}
      valueColor={entry.amount < 0 ? 'teal' : undefined}
      hasChevron={isCharge}
      onPress={isCharge ? () => router.navigate(href) : undefined}
    />
  );
}
