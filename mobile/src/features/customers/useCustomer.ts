import type { Books } from '@loafbook/core/books/books';
import type { Customer } from '@loafbook/core/customers/tables';

import { useBooks } from '@/state/books';

function selectCustomer(books: Books, customerId: string | null): Customer | undefined {
  return customerId ? books.getRow('customer', customerId) : undefined;
}

export function useCustomer(customerId: string | null): Customer | undefined {
  return useBooks(selectCustomer, customerId);
}
