// The recent changes to a customer's credit limit.
import type { Books } from '@loafbook/core/books/books';
import { formatMoney, toMoney } from '@loafbook/core/money';
import type { FieldVersion } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import { FieldChangeList } from '../shared/FieldChangeList';

function describeChange(books: Books, { value }: FieldVersion): string {
  if (typeof value !== 'number') return i18next.t('customers.changes.removed');
  const amount = formatMoney(toMoney(value), selectBakery(books).currency);
  return i18next.t('customers.changes.set', { amount });
}

export function CreditLimitChanges({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldChangeList
      title={t('customers.changes.title')}
      subjectId={customerId}
      describeChange={describeChange}
    />
  );
}
