import type { Books } from '../books/books';
import { normalizeName } from '../search';
import type { Item } from './tables';

/** Ignores case, accents and spacing. An active item takes precedence over an archived one. */
export function findItemByName(books: Books, name: string): Item | undefined {
  const normalizedName = normalizeName(name);
  const matches = books
    .listRows('item')
    .filter((item) => normalizeName(item.name) === normalizedName);
  return matches.find((item) => !item.archived) ?? matches[0];
}
