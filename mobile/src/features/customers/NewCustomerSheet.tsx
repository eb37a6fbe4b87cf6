// The route that adds a customer, from the list or from a customer field.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CustomerFormSheet } from './CustomerFormSheet';
import { newCustomerRequestStore } from './newCustomerRequest';

export function NewCustomerSheet(): ReactElement {
  const request = useStore(newCustomerRequestStore);
  return <CustomerFormSheet {...request} />;
}
