// One loss or recovery. It opens the record that explains it.
import type { Books } from '@loafbook/core/books/books';
import { isExtraYield } from '@loafbook/core/finance/lossReport';
import type { Loss, LossSource } from '@loafbook/core/finance/tables';
import { toQuantity } from '@loafbook/core/quantity';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatItemQuantity, getRowName, getUserName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney } from '@/state/books';
import { ListRow } from '@/ui';

import { describeCause } from './describeCause';

const SOURCE_ROUTES: Record<LossSource['kind'], (id: string) => Href> = {
  productionRun: (id) => `/bake/${id}`,
  trip: (id) => `/trip/${id}`,
  shift: (id) => `/shift/${id}`,
  sale: (id) => `/sales/${id}`,
  movement: (id) => `/stock/movement/${id}`,
  customer: (id) => `/customers/${id}`,
  staffAccount: (id) => `/shift/accounts/${id}`,
};

function selectSubject(books: Books, { itemId, qty, source }: Loss): string {
  if (source.kind === 'customer') return getRowName(books, 'customer', source.id);
  if (!itemId) return '';
  return joinDetails(
    getRowName(books, 'item', itemId),
    qty !== null && formatItemQuantity(books, itemId, toQuantity(Math.abs(qty)))
  );
}

function selectHolder(books: Books, { userId, outletId }: Loss): string {
  return joinDetails(getUserName(books, userId), outletId && getRowName(books, 'outlet', outletId));
}

export function LossRow({ loss }: { loss: Loss }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const subject = useBooks(selectSubject, loss);
  const holder = useBooks(selectHolder, loss);
  const { amount, cause, source, createdAt } = loss;
  return (
    <ListRow
      title={subject || t(`losses.sources.${source.kind}`)}
      subtitle={joinDetails(describeCause(cause, amount), holder, formatInstant(createdAt))}
      value={formatMoney(amount)}
      valueCaption={
        amount < 0 && !isExtraYield(cause, amount) ? t('losses.netRecovery') : undefined
      }
      hasChevron
      onPress={() => router.push(SOURCE_ROUTES[source.kind](source.id))}
    />
  );
}
