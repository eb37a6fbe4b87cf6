// Makes a route that passes the URL's customer to a sheet.
import type { Customer } from '@loafbook/core/customers/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useCustomer } from './useCustomer';

export interface CustomerProps {
  customer: Customer;
}

export function createCustomerRoute(Content: ComponentType<CustomerProps>): ComponentType {
  return function CustomerRoute(): ReactElement {
    const { t } = useTranslation();
    const { customerId } = useLocalSearchParams<{ customerId: string }>();
    const customer = useCustomer(customerId);
    if (customer) return <Content key={customerId} customer={customer} />;
    return <UnavailableSheet title={t('customers.customer')} message={t('customers.missing')} />;
  };
}
