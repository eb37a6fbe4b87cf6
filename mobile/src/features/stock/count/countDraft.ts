// The counts in progress. Each member has one for each outlet, and it survives a restart.
import { z } from 'zod';

import type { MixedQuantityValues } from '@/features/shared/mixedQuantity';
import { getCurrentTime, useCurrentTime } from '@/state/clock';
import { defineMemberValue, updateMemberValue, useMemberValue } from '@/state/memberValues';
import { isRecordSaved } from '@/state/records';

import { countEntrySchema, isExpired, type CountEntries } from './countEntries';

/** Entries by outlet id, then by item id. */
const draftsValue = defineMemberValue(
  'countDrafts',
  z.record(z.string(), z.record(z.string(), countEntrySchema)),
  {}
);

interface CountDraft {
  entries: CountEntries;
  /** The number of entries left out for being too old to submit. */
  expiredCount: number;
}

export function useCountDraft(outletId: string): CountDraft {
  const now = useCurrentTime();
  const storedEntries = useMemberValue(draftsValue)[outletId] ?? {};
  // The app may have stopped between saving a record and removing its entries.
  const unsaved = Object.entries(storedEntries).filter(
    ([, { recordId }]) => !recordId || !isRecordSaved(recordId)
  );
  const current = unsaved.filter(([, entry]) => !isExpired(entry, now));
  return { entries: Object.fromEntries(current), expiredCount: unsaved.length - current.length };
}

function updateEntries(outletId: string, update: (entries: CountEntries) => CountEntries): void {
  updateMemberValue(draftsValue, (drafts) => ({
    ...drafts,
    [outletId]: update(drafts[outletId] ?? {}),
  }));
}

export function removeEntries(outletId: string, itemIds: string[]): void {
  updateEntries(outletId, (entries) =>
    Object.fromEntries(Object.entries(entries).filter(([itemId]) => !itemIds.includes(itemId)))
  );
}

/** Stamps the entry with the current time. Blank `values` make the item uncounted again. */
export function setEntry(outletId: string, itemId: string, values: MixedQuantityValues): void {
  const { quantity, unit, remainder } = values;
  if (quantity.trim() === '' && remainder.trim() === '') {
    removeEntries(outletId, [itemId]);
    return;
  }
  const entry = { quantity, unit, remainder, countedAt: getCurrentTime() };
  updateEntries(outletId, (entries) => ({ ...entries, [itemId]: entry }));
}

export function assignRecordId(outletId: string, itemIds: string[], recordId: string): void {
  updateEntries(outletId, (entries) =>
    Object.fromEntries(
      Object.entries(entries).map(([itemId, entry]) => [
        itemId,
        itemIds.includes(itemId) ? { ...entry, recordId } : entry,
      ])
    )
  );
}

export function clearDraft(outletId: string): void {
  updateEntries(outletId, () => ({}));
}
