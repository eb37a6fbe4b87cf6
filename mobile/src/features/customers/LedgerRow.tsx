// One ledger entry with its running balance. A sale or return opens the sale.
import type { LedgerLine } from '@loafbook/core/customers/statement';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow, Text } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { describeEntry } from './describeEntry';

export function LedgerRow({ entry, runningBalance }: LedgerLine): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const userName = useBooks(getUserName, entry.userId);
  const { title, details } = describeEntry(entry, formatMoney);
  const hasSale = entry.kind === 'sale' || entry.kind === 'return';
  return (
    <ListRow
      title={title}
      subtitle={formatInstant(entry.createdAt)}
      value={`${entry.amount > 0 ? '+' : ''}${formatMoney(entry.amount)}`}
      valueColor={entry.amount < 0 ? 'teal' : 'primary'}
      valueCaption={t('customers.ledger.balanceAfter', { amount: formatMoney(runningBalance) })}
      onPress={hasSale ? () => router.push(`/sales/${entry.refId}`) : undefined}
    >
      <Text variant="caption" color="secondary">
        {joinDetails(details, userName)}
      </Text>
    </ListRow>
  );
}
