// A kind's whole history: the device's rows at once, then older pages from the server.
import type { Books } from '@loafbook/core/books/books';
import {
  createEntry,
  findRetentionBoundary,
  isHeldByDevice,
  listEntries,
  mergeEntries,
  type HistoryEntry,
  type RetentionBoundary,
} from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';
import { getCursorAt, getCursorTime } from '@loafbook/core/history/order';
import { idSchema } from '@loafbook/core/schemas';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getBooks, useBakery, useBooks, useToday } from './books';
import { useServerPages } from './serverData';
import { useIsOnline } from './syncStatus';

/** `partial` means that `loadMore` can fetch older entries. */
export type HistoryStatus = 'complete' | 'partial' | 'loading' | 'offline' | 'failed';

export interface HistoryProgress {
  status: HistoryStatus;
  /** The Instant or Day after which no entry is missing, if one is known. */
  completeAfter: string | undefined;
  /** Fetches the next page, or tries again after a failure. */
  loadMore: () => void;
}

export interface History<Kind extends HistoryKind> extends HistoryProgress {
  /** Newest first, unsent rows included. */
  entries: HistoryEntry<Kind>[];
}

export interface HistoryLookup<Kind extends HistoryKind> {
  entry: HistoryEntry<Kind> | undefined;
  /** `complete` without an `entry` means that the row does not exist for this member. */
  status: Exclude<HistoryStatus, 'partial'>;
  retryLookup: () => void;
}

function selectEntry<Kind extends HistoryKind>(
  books: Books,
  kind: Kind,
  id: string
): HistoryEntry<Kind> | undefined {
  const row = books.getRow(kind, id);
  return row && createEntry(books, kind, row);
}

function selectIsPruned(books: Books, kind: HistoryKind, boundary?: RetentionBoundary): boolean {
  return boundary !== undefined && !books.getRow(kind, boundary.id);
}

/** Stays fixed while new rows arrive, so that loaded pages stay valid until the device prunes. */
function useRetentionBoundary(kind: HistoryKind): RetentionBoundary | undefined {
  const today = useToday();
  const [boundary, setBoundary] = useState(() => findRetentionBoundary(getBooks(), kind, today));
  const isPruned = useBooks(selectIsPruned, kind, boundary);
  if (isPruned) setBoundary(findRetentionBoundary(getBooks(), kind, today));
  return boundary;
}

export function useHistory<Kind extends HistoryKind>(
  kind: Kind,
  filter: HistoryFilter<Kind>
): History<Kind> {
  const isOnline = useIsOnline();
  const { timeZone } = useBakery();
  const stableFilter = useShallow((current: HistoryFilter<Kind>) => current)(filter);
  const conditions = useMemo(
    () => toConditions(kind, stableFilter, timeZone),
    [kind, stableFilter, timeZone]
  );
  const boundary = useRetentionBoundary(kind);
  const isHeld = isHeldByDevice(conditions, boundary);

  const firstCursor = boundary && getCursorAt(kind, boundary.time);
  const query = useServerPages(
    ['history', kind, filter, firstCursor],
    (api, cursor = firstCursor) => api.getHistory(kind, { ...filter, cursor }),
    !isHeld
  );
  const pages = query.data?.pages;
  const nextCursor = pages?.at(-1)?.nextCursor;

  const deviceEntries = useBooks(listEntries<Kind>, conditions);
  const entries = useMemo(
    () => mergeEntries(kind, deviceEntries, pages ?? []),
    [kind, deviceEntries, pages]
  );

  function getStatus(): HistoryStatus {
    if (isHeld || nextCursor === null) return 'complete';
    if (!isOnline) return 'offline';
    if (query.isFetching || query.isPending) return 'loading';
    return query.isError ? 'failed' : 'partial';
  }
  const status = getStatus();

  // An empty page gives a list nothing to scroll to, so it would never ask for the next one.
  const { fetchNextPage } = query;
  useEffect(() => {
    if (status === 'partial' && pages?.at(-1)?.entries.length === 0) void fetchNextPage();
  }, [status, pages, fetchNextPage]);

  return {
    entries,
    status,
    completeAfter: nextCursor ? getCursorTime(nextCursor) : boundary?.time,
    loadMore() {
      if (status === 'partial' || status === 'failed') void fetchNextPage();
    },
  };
}

/** Returns one row with its children, from the server if the device does not hold it. */
export function useHistoryEntry<Kind extends HistoryKind>(
  kind: Kind,
  id: string
): HistoryLookup<Kind> {
  const isOnline = useIsOnline();
  const deviceEntry = useBooks(selectEntry<Kind>, kind, id);
  const needsServer = !deviceEntry && idSchema.safeParse(id).success;
  const query = useServerPages(
    ['history', kind, id],
    (api) => api.getHistory(kind, { id } as HistoryFilter<Kind>),
    needsServer
  );

  function getStatus(): HistoryLookup<Kind>['status'] {
    if (!needsServer || query.data) return 'complete';
    if (!isOnline) return 'offline';
    return query.isError ? 'failed' : 'loading';
  }

  return {
    entry: deviceEntry ?? query.data?.pages[0]?.entries[0],
    status: getStatus(),
    retryLookup: () => void query.refetch(),
  };
}
