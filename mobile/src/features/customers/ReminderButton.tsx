// Shares a polite message that states what the customer owes.
import { formatDay } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareMessage } from '@/features/shared/shareMessage';
import { useBakery, useFormatMoney, useToday } from '@/state/books';
import { Button } from '@/ui';

import type { CustomerProps } from './createCustomerRoute';

export function ReminderButton({ customer }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const bakery = useBakery();
  const today = useToday();

  async function shareReminder(): Promise<void> {
    const text = t('customers.reminder.text', {
      name: customer.name,
      bakery: bakery.name,
      day: formatDay(today, 'withYear'),
      amount: formatMoney(customer.balance),
    });
    await shareMessage(text, {
      copied: t('customers.reminder.copied'),
      failed: t('customers.reminder.failed'),
    });
  }

  return (
    <Button
      canGrow
      variant="dark"
      size="small"
      label={t('customers.reminder.action')}
      onPress={shareReminder}
    />
  );
}
