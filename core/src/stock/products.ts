import { requireRow, type Books } from '../books/books';
import { Refusal } from '../records/refusal';
import { isProduct, type Item } from './tables';

export function requireProduct(books: Books, itemId: string): Item {
  const item = requireRow(books, 'item', itemId);
  if (!isProduct(item)) throw new Refusal('not_a_product', { itemId });
  return item;
}
