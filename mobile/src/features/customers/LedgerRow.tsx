// One ledger entry with its running balance. It links to its sale, or to a repayment's correction.
import type { LedgerLine } from '@loafbook/core/customers/statement';
import { isVoidableRepayment } from '@loafbook/core/customers/voidRepayment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, usePermission } from '@/state/books';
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
  const canSupervise = usePermission('supervise');
  const canCorrect = useBooks(isVoidableRepayment, entry) && canSupervise;

  function openEntry(): void {
    router.push(hasSale ? `/sales/${entry.refId}` : `/customers/payment/${entry.id}`);
  }

  return (
    <ListRow
      title={title}
      subtitle={formatInstant(entry.createdAt)}
      value={`${entry.amount > 0 ? '+' : ''}${formatMoney(entry.amount)}`}
      valueColor={entry.amount < 0 ? 'teal' : 'primary'}
      valueCaption={t('customers.ledger.balanceAfter', { amount: formatMoney(runningBalance) })}
      onPress={hasSale || canCorrect ? openEntry : undefined}
    >
      <Text variant="caption" color="secondary">
        {joinDetails(details, userName, canCorrect && t('customers.correction.hint'))}
      </Text>
    </ListRow>
  );
}
