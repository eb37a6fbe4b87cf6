// Ids of imported rows. Devices that import the same file offline derive the same ones.
import type { Books } from '../books/books';
import { deriveRowId } from '../ids';
import { normalizeName } from '../search';
import type { CustomerEdit } from './importCustomers';
import type { ItemEdit } from './importItems';
import { getContactKey } from './planCustomers';

/** Skips ids in use, because a row that was imported under `key` may since have been renamed. */
function deriveUnusedId(
  books: Books,
  bakeryId: string,
  kind: 'item' | 'customer',
  key: string
): string {
  for (let sequence = 0; ; sequence += 1) {
    const id = deriveRowId(bakeryId, `${kind}:${sequence}:${key}`);
    if (!books.getRow(kind, id)) return id;
  }
}

export function assignItemId(
  books: Books,
  bakeryId: string,
  edit: ItemEdit
): ItemEdit & { itemId: string } {
  const key = normalizeName(edit.name ?? '');
  return { ...edit, itemId: edit.itemId ?? deriveUnusedId(books, bakeryId, 'item', key) };
}

export function assignCustomerId(
  books: Books,
  bakeryId: string,
  edit: CustomerEdit
): CustomerEdit & { customerId: string } {
  const key = getContactKey(edit.name ?? '', edit.phone);
  return {
    ...edit,
    customerId: edit.customerId ?? deriveUnusedId(books, bakeryId, 'customer', key),
  };
}
