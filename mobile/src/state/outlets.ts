// The outlet that the member is working at.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { canAccessOutlet } from '@loafbook/core/permissions';
import { OUTLET_KINDS, type Outlet } from '@loafbook/core/team/tables';
import { z } from 'zod';

import { selectMember, useBooks } from './books';
import { defineMemberValue, updateMemberValue, useMemberValue } from './memberValues';

const chosenOutletIdValue = defineMemberValue('workingOutletId', z.string().nullable(), null);

/** `counter` omits vans, which sell only on a trip. */
export type OutletScope = 'all' | 'counter';

function selectOutlets(books: Books, scope: OutletScope): Outlet[] {
  const member = selectMember(books);
  return sortBy(
    books
      .listRows('outlet')
      .filter((outlet) => canAccessOutlet(member, outlet.id))
      .filter((outlet) => scope === 'all' || outlet.kind !== 'van'),
    (outlet) => OUTLET_KINDS.indexOf(outlet.kind),
    (outlet) => outlet.name.toLowerCase()
  );
}

function selectWorkingOutlet(
  books: Books,
  chosenOutletId: string | null,
  scope: OutletScope
): Outlet | undefined {
  const outlets = selectOutlets(books, scope);
  const findOutlet = (id: string | null): Outlet | undefined =>
    outlets.find((outlet) => outlet.id === id);
  return findOutlet(chosenOutletId) ?? findOutlet(selectMember(books).outletId) ?? outlets[0];
}

/** Lists the outlets that the member may work at: stores, shops, then vans, each by name. */
export function useOutlets(scope: OutletScope = 'all'): Outlet[] {
  return useBooks(selectOutlets, scope);
}

/** The chosen outlet, else the member's own, else the first. A driver with no van has none. */
export function useWorkingOutlet(scope: OutletScope = 'all'): Outlet | undefined {
  return useBooks(selectWorkingOutlet, useMemberValue(chosenOutletIdValue), scope);
}

export function setWorkingOutlet(outletId: string): void {
  updateMemberValue(chosenOutletIdValue, () => outletId);
}
