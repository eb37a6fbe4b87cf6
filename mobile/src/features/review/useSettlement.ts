// Saves a Manager's decisions on one entry or many.
import { splitIntoChunks } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';
import type { RecordData } from '@loafbook/core/records/registry';
import type { Rejection, ReviewFlag } from '@loafbook/core/review/tables';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { submitRecord } from '@/state/records';
import { showToast, useHaptics } from '@/ui';

type Decision = 'accept' | 'dismiss' | 'settle';

/** Each function resolves to whether all of its records were saved. */
export interface Settlement {
  decideRejections: (decision: 'accept' | 'dismiss', rejections: Rejection[]) => Promise<boolean>;
  settleFlags: (flags: ReviewFlag[]) => Promise<boolean>;
  isSaving: boolean;
  /** Why the first failed record of the last attempt failed. */
  errorMessage: string | null;
}

export function useSettlement(): Settlement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** A failure stops nothing, because it holds up only the records that depend on it. */
  async function submitInOrder(
    decision: Decision,
    records: RecordData<`review.${Decision}`>[]
  ): Promise<boolean> {
    setIsSaving(true);
    let firstError: string | null = null;
    for (const data of records) {
      const result = await submitRecord(`review.${decision}`, data);
      if (!result.ok) firstError ??= result.message;
    }
    setIsSaving(false);
    setErrorMessage(firstError);
    playHaptic(firstError ? 'error' : 'success');
    if (!firstError) showToast(t(`review.done.${decision}`));
    return !firstError;
  }

  return {
    isSaving,
    errorMessage,
    decideRejections: (decision, rejections) =>
      submitInOrder(
        decision,
        rejections.map(({ id }) => ({ rejectionId: id }))
      ),
    settleFlags(flags) {
      const records = splitIntoChunks(flags, LIMITS.linesPerRecord).map((chunk) => ({
        flagIds: chunk.map((flag) => flag.id),
      }));
      return submitInOrder('settle', records);
    },
  };
}
