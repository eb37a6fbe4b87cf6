// Takes an order at the member's outlet. It starts as due tomorrow.
import { addDays } from '@loafbook/core/calendar';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounterTill } from '@/features/sales/useTill';
import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useToday } from '@/state/books';

import { createBlankValues } from './orderForm';
import { OrderFormSheet } from './OrderFormSheet';

export function NewOrderSheet(): ReactElement {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const tomorrow = addDays(useToday(), 1);
  const till = useCounterTill();
  const { submitFormRecord } = useRecordSubmission('order.place');
  if (!till)
    return <UnavailableSheet title={t('orders.form.newTitle')} message={t('orders.noOutlet')} />;
  return (
    <OrderFormSheet
      defaultValues={createBlankValues(kind === 'standing' ? kind : 'single', tomorrow)}
      onSubmit={({ customerId, terms, deposit }) =>
        submitFormRecord({ ...till, ...terms, customerId, deposit })
      }
    />
  );
}
