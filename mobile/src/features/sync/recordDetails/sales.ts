import { calculateLineAmount, sumPayments } from '@loafbook/core/sales/amounts';

import { i18next } from '@/i18n';

import { createOutletLine, describeUnits, omitEmptyLines } from './lines';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const salesDetails = {
  'sale.make': ({ lines, payments, outletId, receiptNumber }, books) => ({
    subtitle: describeUnits(books, lines),
    amount: sumPayments(payments),
    lines: omitEmptyLines([
      ...lines.map((line) => ({
        label: describeUnits(books, [line]),
        amount: calculateLineAmount(line),
      })),
      ...payments.map(({ method, amount }) => ({
        label: t('sync.fields.payment'),
        detail: t(`sales.methods.${method}`),
        amount,
      })),
      createOutletLine(books, outletId),
      { label: t('sync.fields.receipt'), detail: receiptNumber },
    ]),
  }),
} satisfies Partial<DetailBuilders>;
