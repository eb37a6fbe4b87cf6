import { calculateLineAmount, sumPayments } from '@loafbook/core/sales/amounts';

import { i18next } from '@/i18n';

import {
  createCustomerLine,
  createOutletLine,
  createPaymentLine,
  describeUnits,
  omitEmptyLines,
} from './lines';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const salesDetails = {
  'sale.make': ({ lines, discount, payments, customerId, outletId, receiptNumber }, books) => ({
    subtitle: describeUnits(books, lines),
    amount: sumPayments(payments),
    lines: omitEmptyLines([
      ...lines.map((line) => ({
        label: describeUnits(books, [line]),
        amount: calculateLineAmount(line),
      })),
      { label: t('sync.fields.discount'), detail: discount?.reason, amount: discount?.amount },
      ...payments.map((payment) => createPaymentLine('payment', payment)),
      createCustomerLine(books, customerId),
      createOutletLine(books, outletId),
      { label: t('sync.fields.receipt'), detail: receiptNumber },
    ]),
  }),
  'sale.return': ({ lines, refunds, customerId, outletId, receiptNumber }, books) => ({
    subtitle: describeUnits(books, lines),
    amount: sumPayments(refunds),
    lines: omitEmptyLines([
      ...lines.map((line) => ({
        label: describeUnits(books, [line]),
        detail: t(line.stale ? 'sync.fields.stale' : 'sync.fields.good'),
      })),
      ...refunds.map((refund) => createPaymentLine('refund', refund)),
      createCustomerLine(books, customerId),
      createOutletLine(books, outletId),
      { label: t('sync.fields.receipt'), detail: receiptNumber },
    ]),
  }),
} satisfies Partial<DetailBuilders>;
