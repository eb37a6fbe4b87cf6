// Changes an open order's products, prices, schedule or note.
import type { ReactElement } from 'react';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';

import type { OrderProps } from '../createOrderRoute';
import { convertOrderToValues } from './orderForm';
import { OrderFormSheet } from './OrderFormSheet';

export function EditOrderSheet({ order, customerName }: OrderProps): ReactElement {
  const { submitFormRecord } = useRecordSubmission('order.update');
  return (
    <OrderFormSheet
      customerName={customerName}
      defaultValues={convertOrderToValues(order)}
      onSubmit={({ terms }) => submitFormRecord({ orderId: order.id, ...terms })}
    />
  );
}
