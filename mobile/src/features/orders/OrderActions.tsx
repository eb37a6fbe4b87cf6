// What can be done with an order besides collecting it.
import { calculateAmountDue } from '@loafbook/core/orders/takeDeposit';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useBakery, useFormatMoney } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

import { joinDetails } from '../shared/names';
import { shareMessage } from '../shared/shareMessage';
import { describeUnits } from '../sync/recordDetails/lines';
import type { OrderProps } from './createOrderRoute';
import { describeSchedule } from './describeOrder';

const FORM_LINKS = [
  { route: 'deposit', icon: 'plus-circle', titleKey: 'orders.deposit.title' },
  { route: 'refund', icon: 'minus-circle', titleKey: 'orders.depositRefund.title' },
  { route: 'edit', icon: 'edit-2', titleKey: 'orders.form.editTitle' },
  { route: 'cancel', icon: 'x-circle', titleKey: 'orders.cancel.title' },
] as const;

export function OrderActions({ order, customerName }: OrderProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const bakery = useBakery();
  const { id, saleId, lines } = order;
  const isOpen = order.status === 'open';
  const formLinks = FORM_LINKS.filter(({ route }) => route !== 'refund' || order.depositHeld > 0);

  function shareConfirmation(): void {
    void shareMessage(
      t('orders.confirmation', {
        bakery: bakery.name,
        name: customerName,
        products: joinDetails(describeUnits(getBooks(), lines), order.note),
        schedule: describeSchedule(order),
        total: formatMoney(calculateSaleTotal(lines)),
        deposit: formatMoney(order.depositHeld),
        amountDue: formatMoney(calculateAmountDue(order)),
      }),
      { copied: t('orders.copied'), failed: t('orders.shareFailed') }
    );
  }

  if (!isOpen && saleId === null) return null;
  return (
    <ListCard>
      {saleId !== null && (
        <ListRow
          icon="file-text"
          title={t(isOpen ? 'orders.lastReceipt' : 'receipts.title')}
          hasChevron
          onPress={() => router.push(`/sales/${saleId}`)}
        />
      )}
      {isOpen && <ListRow icon="share-2" title={t('orders.share')} onPress={shareConfirmation} />}
      {isOpen &&
        formLinks.map(({ route, icon, titleKey }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            hasChevron
            onPress={() => router.push(`/orders/${id}/${route}`)}
          />
        ))}
    </ListCard>
  );
}
