// Display names for the ids that rows hold. A row that the device lacks has an empty name.
import type { Books } from '@loafbook/core/books/books';
import { formatStockQuantity, type Quantity } from '@loafbook/core/quantity';

export function getUserName(books: Books, userId: string): string {
  return books.findRows('member', 'userId', userId)[0]?.name ?? '';
}

export function getRowName(
  books: Books,
  kind: 'item' | 'outlet' | 'recipe' | 'member' | 'customer',
  id: string
): string {
  return books.getRow(kind, id)?.name ?? '';
}

export function formatItemQuantity(books: Books, itemId: string, qty: Quantity): string {
  const item = books.getRow('item', itemId);
  return item ? formatStockQuantity(qty, item) : '';
}

/** Joins the non-empty parts of a subtitle: "3 mixes · 12 min · Amina". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
