import { splitIntoChunks } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';
import type { Quantity } from '@loafbook/core/quantity';
import type { AdjustmentRequest } from '@loafbook/core/stock/tables';

import { createId } from '@/device/ids';
import { submitWithOverride } from '@/features/override/submitWithOverride';
import { getBooks } from '@/state/books';
import { getCurrentTime } from '@/state/clock';

import { assignRecordId, clearDraft, removeEntries } from './countDraft';
import { getEntryAgeMs, type CountEntry } from './countEntries';

export interface CountedLine {
  itemId: string;
  countedQty: Quantity;
  entry: CountEntry;
}

type CountResult = { ok: true; requests: AdjustmentRequest[] } | { ok: false; message: string };

/** Saves as many records as the lines need. After a failure, the draft holds the unsaved lines. */
export async function submitCount(
  outletId: string,
  countedLines: CountedLine[]
): Promise<CountResult> {
  const requests: AdjustmentRequest[] = [];
  for (const chunk of splitIntoChunks(countedLines, LIMITS.linesPerRecord)) {
    const id = createId();
    const itemIds = chunk.map(({ itemId }) => itemId);
    assignRecordId(outletId, itemIds, id);
    const now = getCurrentTime();
    const lines = chunk.map(({ entry, ...line }) => ({
      ...line,
      ageMs: getEntryAgeMs(entry, now),
    }));
    const result = await submitWithOverride('stock.count', { outletId, lines }, { id });
    if (!result.ok) return result;
    removeEntries(outletId, itemIds);
    requests.push(...getBooks().findRows('adjustmentRequest', 'recordId', id));
  }
  clearDraft(outletId);
  return { ok: true, requests };
}
