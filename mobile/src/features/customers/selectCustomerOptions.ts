import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { getCustomerSearchText } from '@loafbook/core/customers/contacts';

import type { PickerOption } from '@/ui';

/** Lists the most recent buyers first, then the others by name. */
export function selectCustomerOptions(books: Books): PickerOption[] {
  const options = books.listRows('customer').map((customer) => ({
    value: customer.id,
    label: customer.name,
    description: customer.phone ?? undefined,
    searchText: getCustomerSearchText(customer).toLowerCase(),
    lastPurchaseMs: customer.lastPurchaseAt ? Date.parse(customer.lastPurchaseAt) : 0,
  }));
  return sortBy(
    options,
    (option) => -option.lastPurchaseMs,
    (option) => option.searchText
  );
}
