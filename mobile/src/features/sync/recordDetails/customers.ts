import { i18next } from '@/i18n';

import { getRowName } from '../../shared/names';
import { createCustomerLine, createOutletLine, createPaymentLine, omitEmptyLines } from './lines';
import type { DetailBuilders } from './types';

const { t } = i18next;

function createPaymentBuilder(field: 'payment' | 'refund'): DetailBuilders['customer.pay'] {
  return (payment, books) => ({
    subtitle: getRowName(books, 'customer', payment.customerId),
    amount: payment.amount,
    lines: omitEmptyLines([
      createCustomerLine(books, payment.customerId),
      createPaymentLine(field, payment),
      createOutletLine(books, payment.outletId),
    ]),
  });
}

export const customerDetails = {
  'customer.save': ({ customerId, name, phone, creditLimit, openingBalance }, books) => ({
    subtitle: name ?? getRowName(books, 'customer', customerId),
    lines: omitEmptyLines([
      { label: t('sync.fields.name'), detail: name },
      { label: t('sync.fields.phone'), detail: phone },
      {
        label: t('sync.fields.creditLimit'),
        detail: creditLimit === null ? t('sync.fields.noLimit') : null,
        amount: creditLimit,
      },
      { label: t('sync.fields.openingBalance'), amount: openingBalance },
    ]),
  }),
  'customer.pay': createPaymentBuilder('payment'),
  'customer.voidPayment': ({ entryId, reason, replacement }, books) => {
    const original = books.getRow('customerEntry', entryId);
    const customerName = original && getRowName(books, 'customer', original.customerId);
    return {
      subtitle: customerName,
      amount: replacement?.amount,
      lines: omitEmptyLines([
        {
          label: t('customers.ledger.kinds.payment_void'),
          detail: customerName,
          amount: original?.total,
        },
        ...(replacement
          ? [
              createPaymentLine('payment', replacement),
              createCustomerLine(books, replacement.customerId),
            ]
          : []),
        { label: t('sync.fields.reason'), detail: reason },
      ]),
    };
  },
  'customer.refund': createPaymentBuilder('refund'),
  'customer.writeOff': ({ customerId, amount, reason }, books) => ({
    subtitle: getRowName(books, 'customer', customerId),
    amount,
    lines: [
      createCustomerLine(books, customerId),
      { label: t('sync.fields.reason'), detail: reason },
    ],
  }),
} satisfies Partial<DetailBuilders>;
