// What is left to check, and who took the payments that never arrived.
import type { Books } from '@loafbook/core/books/books';
import {
  summarizeBankCheck,
  type BankCheckSummary,
  type BankPayment,
} from '@loafbook/core/cash/bankCheck';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { Button, LeadCard, Notice, Text } from '@/ui';

import { getUserName } from '../../shared/names';

interface BankTotalsProps {
  payments: BankPayment[];
  onConfirmAll: (paymentIds: string[]) => void;
}

function selectUserNames(books: Books, { unreceivedByUser }: BankCheckSummary): string[] {
  return unreceivedByUser.map(({ userId }) => getUserName(books, userId));
}

export function BankTotals({ payments, onConfirmAll }: BankTotalsProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const summary = useMemo(() => summarizeBankCheck(payments), [payments]);
  const userNames = useBooks(selectUserNames, summary);
  const uncheckedIds = payments.filter(({ status }) => status === 'unchecked').map(({ id }) => id);
  const arrived = formatMoney(summary.totals.arrived);
  return (
    <>
      {uncheckedIds.length > 0 ? (
        <LeadCard
          color="yellow"
          overline={t('cash.bank.toCheck')}
          figure={formatMoney(summary.totals.unchecked)}
          caption={t('cash.bank.arrivedTotal', { amount: arrived })}
        >
          <Button
            variant="dark"
            size="small"
            label={t('cash.bank.tickAll')}
            onPress={() => onConfirmAll(uncheckedIds)}
          />
        </LeadCard>
      ) : (
        <LeadCard
          color="teal"
          overline={t('cash.bank.allChecked')}
          figure={arrived}
          caption={t('cash.bank.arrivedCaption')}
        />
      )}
      {summary.unreceivedByUser.map(({ userId, count, amount }, index) => (
        <Notice
          key={userId}
          status="warning"
          message={t('cash.bank.unreceivedByUser', {
            name: userNames[index],
            count,
            amount: formatMoney(amount),
          })}
        />
      ))}
      <Text variant="caption" color="secondary">
        {t('cash.bank.hint')}
      </Text>
    </>
  );
}
