import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';

import type { PickerOption } from '@/ui';

export function selectCustomerOptions(books: Books): PickerOption[] {
  const customers = sortBy(books.listRows('customer'), ({ name }) => normalizeName(name));
  return customers.map(({ id, name, phone }) => ({
    value: id,
    label: name,
    description: phone ?? undefined,
  }));
}
