// One payment with its checkbox. While it is unchecked, the row opens the "Never arrived" sheet.
import { formatTime } from '@loafbook/core/calendar';
import type { BankPayment } from '@loafbook/core/cash/bankCheck';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, useFormatMoney } from '@/state/books';
import { Checkbox, ListRow, Row, StatusBadge } from '@/ui';

import { joinDetails } from '../../shared/names';
import { describePayment } from './describePayment';

interface BankPaymentRowProps {
  payment: BankPayment;
  onChange: (isConfirmed: boolean) => void;
}

export function BankPaymentRow({ payment, onChange }: BankPaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const description = useBooks(describePayment, payment);
  const time = formatTime(payment.createdAt, useBakery().timeZone);
  const amount = formatMoney(payment.amount);
  const { id, status } = payment;
  return (
    <ListRow
      title={amount}
      subtitle={joinDetails(time, description)}
      onPress={status === 'unchecked' ? () => router.navigate(`/shift/bank/${id}`) : undefined}
      trailing={
        status !== 'unreceived' && (
          <Checkbox
            label={t('cash.bank.tick', { amount, time })}
            value={status === 'arrived'}
            onChange={onChange}
          />
        )
      }
    >
      {status === 'unreceived' && (
        <Row>
          <StatusBadge status="error" label={t('cash.bank.unreceived')} />
        </Row>
      )}
    </ListRow>
  );
}
