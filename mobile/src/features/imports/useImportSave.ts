// Queues a plan's edits in batches. Closing the sheet stops it after the current batch.
import { splitIntoChunks } from '@loafbook/core/collections';
import type { ImportKind } from '@loafbook/core/imports/columns';
import { useEffect, useRef, useState } from 'react';

import { IMPORTERS, type Edit } from './importers';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Keeps a batch of the longest possible lines within `LIMITS.recordDataLength`. */
const BATCH_ROW_COUNT = 100;

interface ImportSave {
  isSaving: boolean;
  savedCount: number;
  errorMessage: string | null;
  /** Resolves with whether all were saved. After a failure, the same `edits` resume where it was. */
  saveEdits: (edits: Edit[]) => Promise<boolean>;
}

export function useImportSave(kind: ImportKind, outletId: string): ImportSave {
  const [isSaving, setIsSaving] = useState(false);
  const [savedCount, setSavedCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);
  useEffect(
    () => () => {
      isRunning.current = false;
    },
    []
  );

  async function submitBatches(edits: Edit[]): Promise<boolean> {
    for (const batch of splitIntoChunks(edits, BATCH_ROW_COUNT)) {
      await yieldToEventLoop();
      if (!isRunning.current) return false;
      const result = await IMPORTERS[kind].submitBatch(batch, outletId);
      if (!result.ok) {
        setErrorMessage(result.message);
        return false;
      }
      setSavedCount((count) => count + batch.length);
    }
    return true;
  }

  async function saveEdits(edits: Edit[]): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    if (await submitBatches(edits.slice(savedCount))) return true;
    isRunning.current = false;
    setIsSaving(false);
    return false;
  }

  return { isSaving, savedCount, errorMessage, saveEdits };
}
