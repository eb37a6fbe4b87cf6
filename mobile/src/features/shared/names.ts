// Display names for the ids that rows hold. A row that the device lacks has an empty name.
import type { Books } from '@loafbook/core/books/books';
import { formatPurchaseQuantity, formatQuantity, type Quantity } from '@loafbook/core/quantity';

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

/** Uses the recipe unit below one purchase unit: "300 g", not "0.01 bags". */
export function formatItemQuantity(books: Books, itemId: string, qty: Quantity): string {
  const item = books.getRow('item', itemId);
  if (!item) return '';
  const isBelowOneUnit = qty !== 0 && Math.abs(qty) < item.factor;
  return isBelowOneUnit ? formatQuantity(qty, item.recipeUnit) : formatPurchaseQuantity(qty, item);
}

/** Joins the non-empty parts of a subtitle: "3 mixes · 12 min · Amina". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
