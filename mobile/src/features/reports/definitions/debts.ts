// What customers owe now, by age and by customer.
import { sumBy } from '@loafbook/core/arithmetic';
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { getOldestDebtAge, sumDebtsByAge } from '@loafbook/core/customers/debtAges';

import { i18next } from '@/i18n';

import { rankRows, type Report } from '../report';
import { buildShareTable, getColumn } from './columns';

export function buildDebtsReport(books: Books, today: Day): Report | null {
  const debtors = books.listRows('customer').filter(({ balance }) => balance > 0);
  if (debtors.length === 0) return null;
  const ageRows = sumDebtsByAge(debtors, today).map(({ band, amount }) => ({
    key: band,
    label: i18next.t(`customers.ages.${band}`),
    value: amount,
  }));
  return {
    lead: {
      label: i18next.t('reports.debts.total'),
      value: sumBy(debtors, ({ balance }) => balance),
      format: 'money',
      caption: i18next.t('customers.list.debtorCount', { count: debtors.length }),
      link: { pathname: '/customers' },
    },
    tables: [
      buildShareTable(i18next.t('reports.debts.age'), ageRows),
      {
        kind: 'ranking',
        labelHeader: i18next.t('reports.debts.customer'),
        valueColumn: getColumn('amount'),
        detailColumns: [{ header: i18next.t('reports.debts.dayCount'), format: 'count' }],
        rows: rankRows(
          debtors.map((customer) => ({
            key: customer.id,
            label: customer.name,
            value: customer.balance,
            details: [getOldestDebtAge(customer, today)?.dayCount ?? null],
            link: { pathname: '/customers/[customerId]', params: { customerId: customer.id } },
          }))
        ),
      },
    ],
  };
}
