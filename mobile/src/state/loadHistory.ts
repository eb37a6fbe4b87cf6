// Loads a history in one go, for an export.
import {
  findRetentionBoundary,
  isHeldByDevice,
  listEntries,
  MAX_PAGE_SIZE,
  mergeEntries,
  type HistoryEntry,
  type HistoryPage,
} from '@loafbook/core/history/entries';
import { getLocalDay } from '@loafbook/core/calendar';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';

import { getBooks, selectBakery } from './books';
import { getCurrentTime } from './clock';
import { syncStore } from './syncStatus';
import { getWorkspace } from './workspace';

export interface LoadedHistory<Kind extends HistoryKind> {
  /** Newest first. It is longer than `limit` if more entries than that match. */
  entries: HistoryEntry<Kind>[];
  /** Whether only the device's rows were read. */
  isOffline: boolean;
  /** Set if `isOffline` and entries up to this Instant or Day may be missing. */
  completeAfter?: string;
}

async function fetchPages<Kind extends HistoryKind>(
  kind: Kind,
  filter: HistoryFilter<Kind>,
  limit: number
): Promise<HistoryPage<Kind>[]> {
  const api = getWorkspace().engine.transport;
  const pages: HistoryPage<Kind>[] = [];
  let entryCount = 0;
  let cursor: string | undefined;
  do {
    const page = await api.getHistory(kind, { ...filter, cursor, limit: MAX_PAGE_SIZE });
    pages.push(page);
    entryCount += page.entries.length;
    cursor = page.nextCursor ?? undefined;
  } while (cursor && entryCount <= limit);
  return pages;
}

/** Rejects with an ApiError if a request fails. */
export async function loadHistory<Kind extends HistoryKind>(
  kind: Kind,
  filter: HistoryFilter<Kind>,
  limit: number
): Promise<LoadedHistory<Kind>> {
  const books = getBooks();
  const { timeZone } = selectBakery(books);
  const conditions = toConditions(kind, filter, timeZone);
  const entries = listEntries(books, conditions);
  if (syncStore.getState().isOnline) {
    const pages = await fetchPages(kind, filter, limit);
    return { entries: mergeEntries(kind, entries, pages), isOffline: false };
  }

  const boundary = findRetentionBoundary(books, kind, getLocalDay(getCurrentTime(), timeZone));
  const completeAfter = isHeldByDevice(conditions, boundary) ? undefined : boundary?.time;
  return { entries, isOffline: true, completeAfter };
}
