// One order: what is left to pay, its products and note, and what can be done with it.
import type { Books } from '@loafbook/core/books/books';
import { formatDay, type Day } from '@loafbook/core/calendar';
import { formatDecimal } from '@loafbook/core/decimal';
import { findNextDueDay, isStandingOrder } from '@loafbook/core/orders/schedule';
import type { OrderLine } from '@loafbook/core/orders/tables';
import { calculateAmountDue } from '@loafbook/core/orders/takeDeposit';
import { calculateLineAmount, calculateSaleTotal } from '@loafbook/core/sales/amounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { startCollection } from '@/state/cart';
import { Button, LeadCard, ListCard, ListRow, Notice, Row, Sheet, StatusBadge, Text } from '@/ui';

import { returnToTill } from '../sales/returnToTill';
import { getRowName, getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import type { OrderProps } from './createOrderRoute';
import { describeSchedule, getOrderBadge } from './describeOrder';
import { OrderActions } from './OrderActions';
import { StandingSchedule } from './StandingSchedule';

function selectNamedLines(books: Books, lines: OrderLine[]): (OrderLine & { name: string })[] {
  return lines.map((line) => ({ ...line, name: getRowName(books, 'item', line.itemId) }));
}

export function OrderSheet({ order, customerName }: OrderProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const today = useToday();
  const lines = useBooks(selectNamedLines, order.lines);
  const outletName = useBooks(getRowName, 'outlet', order.outletId);
  const authorName = useBooks(getUserName, order.userId);
  const isOpen = order.status === 'open';
  const isStanding = isStandingOrder(order);
  const badge = getOrderBadge(order, today);
  const nextDueDay = findNextDueDay(order, today);
  const deposit = formatMoney(order.depositHeld);

  function openAtTill(day: Day): void {
    startCollection(order, day);
    returnToTill();
  }

  return (
    <Sheet
      title={customerName}
      overline={t(isStanding ? 'orders.standing' : 'orders.single')}
      footer={
        nextDueDay === undefined ? undefined : (
          <Button
            label={
              isStanding
                ? t('orders.collectDay', { day: formatDay(nextDueDay, 'withWeekday') })
                : t('orders.collect')
            }
            onPress={() => openAtTill(nextDueDay)}
          />
        )
      }
    >
      <LeadCard
        color="yellow"
        overline={t(isOpen ? 'orders.amountDue' : 'orders.total')}
        figure={formatMoney(isOpen ? calculateAmountDue(order) : calculateSaleTotal(lines))}
        caption={describeSchedule(order)}
      >
        {badge && (
          <Row>
            <StatusBadge {...badge} />
          </Row>
        )}
      </LeadCard>
      {!isOpen && order.depositHeld > 0 && (
        <Notice
          status="warning"
          message={t('orders.settle.notice', { amount: deposit })}
          action={{
            label: t('orders.settle.title'),
            onPress: () => router.push(`/orders/${order.id}/cancel`),
          }}
        />
      )}
      {order.note ? <Notice title={t('orders.note')} message={order.note} /> : null}
      <ListCard>
        {lines.map((line) => (
          <ListRow
            key={line.itemId}
            title={line.name}
            subtitle={t('receipts.unitsAtPrice', {
              units: formatDecimal(line.units),
              price: formatMoney(line.unitPrice),
            })}
            value={formatMoney(calculateLineAmount(line))}
          />
        ))}
        {order.depositHeld > 0 && (
          <ListRow title={t('orders.depositPaid')} value={deposit} valueColor="teal" />
        )}
      </ListCard>
      {isOpen && isStanding && <StandingSchedule order={order} />}
      <OrderActions order={order} customerName={customerName} />
      <Text variant="caption" color="secondary" align="center">
        {joinDetails(
          t('orders.takenBy', { name: authorName }),
          outletName,
          formatInstant(order.createdAt)
        )}
      </Text>
    </Sheet>
  );
}
