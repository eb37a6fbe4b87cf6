// Makes a route that passes the URL's order to a sheet.
import type { Books } from '@loafbook/core/books/books';
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { getRowName } from '../shared/names';
import { UnavailableSheet } from '../shared/UnavailableSheet';

export interface OrderProps {
  order: CustomerOrder;
  customerName: string;
}

function selectOrderProps(books: Books, orderId: string): OrderProps | undefined {
  const order = books.getRow('customerOrder', orderId);
  return order && { order, customerName: getRowName(books, 'customer', order.customerId) };
}

export function createOrderRoute(Content: ComponentType<OrderProps>): ComponentType {
  return function OrderRoute(): ReactElement {
    const { t } = useTranslation();
    const { orderId } = useLocalSearchParams<{ orderId: string }>();
    const props = useBooks(selectOrderProps, orderId);
    if (props) return <Content key={orderId} {...props} />;
    return <UnavailableSheet title={t('orders.single')} message={t('orders.missing')} />;
  };
}
