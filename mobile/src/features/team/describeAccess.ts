import type { Books } from '@loafbook/core/books/books';
import type { Access } from '@loafbook/core/permissions';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../shared/names';

/** Formats as "Cashier · Yaba shop". */
export function describeAccess(books: Books, { role, outletId }: Access): string {
  return joinDetails(
    i18next.t(`account.roles.${role}`),
    outletId && getRowName(books, 'outlet', outletId)
  );
}
