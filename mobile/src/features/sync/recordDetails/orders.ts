import type { Books } from '@loafbook/core/books/books';
import { formatDay } from '@loafbook/core/calendar';
import type { OrderTerms } from '@loafbook/core/orders/terms';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../../shared/names';
import {
  createCustomerLine,
  createOutletLine,
  createPaymentLine,
  createProductLines,
  describeUnits,
  omitEmptyLines,
} from './lines';
import type { DetailBuilders, RecordLine } from './types';

const { t } = i18next;

function getCustomerName(books: Books, orderId: string): string | undefined {
  const order = books.getRow('customerOrder', orderId);
  return order && getRowName(books, 'customer', order.customerId);
}

function createTermsLines(books: Books, { lines, dueDay, note }: OrderTerms): RecordLine[] {
  return omitEmptyLines([
    ...createProductLines(books, lines),
    { label: t('sync.fields.date'), detail: formatDay(dueDay, 'withYear') },
    { label: t('sync.fields.note'), detail: note },
  ]);
}

function createDepositBuilder(field: 'deposit' | 'refund'): DetailBuilders['order.deposit'] {
  return ({ orderId, deposit, outletId }, books) => ({
    subtitle: getCustomerName(books, orderId),
    amount: deposit.amount,
    lines: [createPaymentLine(field, deposit), createOutletLine(books, outletId)],
  });
}

export const orderDetails = {
  'order.place': (order, books) => ({
    subtitle: describeUnits(books, order.lines),
    amount: calculateSaleTotal(order.lines),
    lines: [
      ...createTermsLines(books, order),
      ...(order.deposit ? [createPaymentLine('deposit', order.deposit)] : []),
      createCustomerLine(books, order.customerId),
      createOutletLine(books, order.outletId),
    ],
  }),
  'order.update': (terms, books) => ({
    subtitle: getCustomerName(books, terms.orderId),
    amount: calculateSaleTotal(terms.lines),
    lines: createTermsLines(books, terms),
  }),
  'order.deposit': createDepositBuilder('deposit'),
  'order.refund': createDepositBuilder('refund'),
  'order.cancel': ({ orderId, refund, keptAmount, outletId }, books) => ({
    subtitle: getCustomerName(books, orderId),
    lines: omitEmptyLines([
      ...(refund ? [createPaymentLine('refund', refund)] : []),
      { label: t('sync.fields.depositKept'), amount: keptAmount || null },
      createOutletLine(books, outletId),
    ]),
  }),
  'order.pause': ({ orderId, isPaused }, books) => ({
    subtitle: joinDetails(
      getCustomerName(books, orderId),
      t(isPaused ? 'sync.fields.paused' : 'sync.fields.resumed')
    ),
  }),
  'order.skip': ({ orderId, day, isSkipped }, books) => ({
    subtitle: getCustomerName(books, orderId),
    lines: [
      {
        label: t(isSkipped ? 'sync.fields.skipped' : 'sync.fields.resumed'),
        detail: formatDay(day, 'withYear'),
      },
    ],
  }),
} satisfies Partial<DetailBuilders>;
