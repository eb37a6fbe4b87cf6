import { toMoney } from '@loafbook/core/money';
import { sumPayments } from '@loafbook/core/sales/amounts';

import { i18next } from '@/i18n';

import {
  createCustomerLine,
  createOutletLine,
  createPaymentLine,
  createProductLines,
  describeUnits,
  omitEmptyLines,
} from './lines';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const salesDetails = {
  'sale.make': (
    { lines, discount, collection, payments, customerId, outletId, receiptNumber },
    books
  ) => ({
    subtitle: describeUnits(books, lines),
    amount: toMoney(sumPayments(payments) + (collection?.depositUsed ?? 0)),
    lines: omitEmptyLines([
      ...createProductLines(books, lines),
      { label: t('sync.fields.discount'), detail: discount?.reason, amount: discount?.amount },
      { label: t('sync.fields.deposit'), amount: collection?.depositUsed || null },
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
