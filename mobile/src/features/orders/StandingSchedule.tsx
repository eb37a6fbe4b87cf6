// A standing order's coming days. Each can be skipped, and the whole order paused.
import { getDayStatus, listScheduledDays } from '@loafbook/core/orders/schedule';
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import type { RecordData } from '@loafbook/core/records/registry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { submitRecord } from '@/state/records';
import { Button, ListCard, ListRow, SectionHeading, showToast, Toggle } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';

async function submitChange<Type extends 'order.pause' | 'order.skip'>(
  type: Type,
  data: RecordData<Type>
): Promise<void> {
  const result = await submitRecord(type, data);
  if (!result.ok) showToast(result.message, { status: 'error' });
}

export function StandingSchedule({ order }: { order: CustomerOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const days = listScheduledDays(order, useToday());
  const orderId = order.id;
  return (
    <>
      <SectionHeading>{t('orders.schedule.title')}</SectionHeading>
      <ListCard>
        {days.map((day) => {
          const status = getDayStatus(order, day);
          const isDue = status === 'due';
          const action = isDue ? 'skip' : 'restore';
          return (
            <ListRow
              key={day}
              title={formatRelativeDay(day)}
              subtitle={t(`orders.status.${status}`)}
              trailing={
                (isDue || status === 'skipped') && (
                  <Button
                    variant="secondary"
                    size="small"
                    label={t(`orders.schedule.${action}`)}
                    aria-label={t(`orders.schedule.${action}Day`, { day: formatRelativeDay(day) })}
                    onPress={() => submitChange('order.skip', { orderId, day, isSkipped: isDue })}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
      <Toggle
        label={t('orders.schedule.pause')}
        hint={t('orders.schedule.pauseHint')}
        value={order.isPaused}
        onChange={(isPaused) => submitChange('order.pause', { orderId, isPaused })}
      />
    </>
  );
}
