// Passes the opener's callback to the new customer sheet, which a URL cannot carry.
import { router } from 'expo-router';
import { createStore } from 'zustand';

interface NewCustomerRequest {
  /** The search text, which prefills the name or the phone. */
  query: string;
  /** Receives the new customer, or the existing one that the user chose instead. */
  onSelect: (customerId: string) => void;
}

export const newCustomerRequestStore = createStore<NewCustomerRequest | null>(() => null);

export function openNewCustomerSheet(request: NewCustomerRequest): void {
  newCustomerRequestStore.setState(request, true);
  router.push('/customers/new');
}
