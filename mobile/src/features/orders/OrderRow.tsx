// One order in a list: for whom, what, when, and how much of it is paid.
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { ListRow, Row, StatusBadge, Text } from '@/ui';

import { getRowName } from '../shared/names';
import { describeUnits } from '../sync/recordDetails/lines';
import { describeSchedule, getOrderBadge } from './describeOrder';

export function OrderRow({ order }: { order: CustomerOrder }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const customerName = useBooks(getRowName, 'customer', order.customerId);
  const products = useBooks(describeUnits, order.lines);
  const badge = getOrderBadge(order, useToday());
  const { depositHeld } = order;
  return (
    <ListRow
      title={customerName}
      subtitle={products}
      value={formatMoney(calculateSaleTotal(order.lines))}
      valueCaption={
        depositHeld > 0 ? t('orders.list.paid', { amount: formatMoney(depositHeld) }) : undefined
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <Row gap="xxs" wrap>
        <Text variant="captionBold">{describeSchedule(order)}</Text>
        {badge && <StatusBadge {...badge} />}
      </Row>
    </ListRow>
  );
}
