// One payment in a list. A payment for a sale opens its receipt.
import type { Payment } from '@loafbook/core/sales/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describePayment } from '@/features/cash/bank/describePayment';
import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney } from '@/state/books';
import { FigureRow } from '@/ui';

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { method, amount, createdAt, saleId } = payment;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const description = useBooks(describePayment, payment);
  return (
    <FigureRow
      label={t(`reports.payments.methods.${method}`)}
      isEmphasized
      details={joinDetails(formatInstant(createdAt), description)}
      figure={formatMoney(amount)}
      hasChevronSpace
      onPress={saleId ? () => router.push(`/sales/${saleId}`) : undefined}
    />
  );
}
