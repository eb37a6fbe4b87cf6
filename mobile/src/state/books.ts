// How screens read the books. Everything here requires the session to have been "ready".
import { requireRow, type Books } from '@loafbook/core/books/books';
import { getLocalDay, type Day } from '@loafbook/core/calendar';
import { formatMoney, type Money } from '@loafbook/core/money';
import { hasPermission, type Permission } from '@loafbook/core/permissions';
import type { Bakery, Member } from '@loafbook/core/team/tables';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getCurrentTime, subscribeToTime } from './clock';
import { createTrackedSelector } from './trackedSelector';
import { useGatedStore } from './updateGate';
import { getWorkspace, workspaceStore } from './workspace';

/** Returns the current books, queued records included, for use in event handlers. */
export function getBooks(): Books {
  return getWorkspace().books;
}

/**
 * Returns `selector(books, ...args)`, computed again only when an argument or a row kind that it
 * read has changed. Declare `selector` outside the component; an inline one runs on every render.
 */
export function useBooks<Args extends unknown[], Value>(
  selector: (books: Books, ...args: Args) => Value,
  ...args: Args
): Value {
  const stabilizeArgs = useShallow((currentArgs: Args) => currentArgs);
  const stableArgs = stabilizeArgs(args);
  const getValue = useMemo(
    () => createTrackedSelector((books) => selector(books, ...stableArgs)),
    [selector, stableArgs]
  );
  return useGatedStore(workspaceStore.subscribe, getValue);
}

export function selectMember(books: Books): Member {
  return requireRow(books, 'member', getWorkspace().identity.memberId);
}

export function selectBakery(books: Books): Bakery {
  return requireRow(books, 'bakery', getWorkspace().identity.bakeryId);
}

export function useMember(): Member {
  return useBooks(selectMember);
}

export function useBakery(): Bakery {
  return useBooks(selectBakery);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember(), permission);
}

export function useFormatMoney(): (amount: Money) => string {
  const { currency } = useBakery();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}

/** Returns the day in the bakery's time zone, and renders again when it ends. */
export function useToday(): Day {
  const { timeZone } = useBakery();
  return useGatedStore(subscribeToTime, () => getLocalDay(getCurrentTime(), timeZone));
}
