import { i18next } from '@/i18n';

import { getRowName, getUserName, joinDetails } from '../../shared/names';
import { createCustomerLine, createPaymentLine, omitEmptyLines } from './lines';
import type { DetailBuilders } from './types';

const { t } = i18next;

const describeCashCount: DetailBuilders['shift.close'] = ({ shiftId, countedCash }, books) => {
  const shift = books.getRow('shift', shiftId);
  const subtitle =
    shift &&
    joinDetails(getUserName(books, shift.userId), getRowName(books, 'outlet', shift.outletId));
  return { subtitle, amount: countedCash };
};

export const cashDetails = {
  'shift.open': ({ outletId, float }, books) => ({
    subtitle: getRowName(books, 'outlet', outletId),
    amount: float,
  }),
  'shift.handOver': ({ amount, takenBy }) => ({ subtitle: takenBy, amount }),
  'shift.close': describeCashCount,
  'shift.correct': describeCashCount,
  'payment.changeMethod': ({ saleId, paymentId, method }, books) => ({
    subtitle: joinDetails(
      books.getRow('sale', saleId)?.receiptNumber,
      t(`sales.methods.${method}`)
    ),
    amount: books.getRow('payment', paymentId)?.amount,
  }),
  'payment.confirm': () => ({}),
  'payment.reverse': ({ paymentId, customerId }, books) => {
    const payment = books.getRow('payment', paymentId);
    if (!payment) return {};
    return {
      subtitle: joinDetails(t(`sales.methods.${payment.method}`), payment.reference),
      amount: payment.amount,
      lines: omitEmptyLines([
        { label: t('sync.fields.takenBy'), detail: getUserName(books, payment.userId) },
        createCustomerLine(books, customerId),
      ]),
    };
  },
  'staff.settle': (settlement, books) => ({
    subtitle: getUserName(books, settlement.userId),
    amount: settlement.amount,
    lines: [
      settlement.action === 'waiver'
        ? { label: t('sync.fields.waived'), detail: settlement.reason }
        : createPaymentLine('payment', settlement),
    ],
  }),
} satisfies Partial<DetailBuilders>;
