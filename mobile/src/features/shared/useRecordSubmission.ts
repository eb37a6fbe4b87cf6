import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import { useState } from 'react';

import { createId } from '@/device/ids';
import { submitWithOverride } from '@/features/override/submitWithOverride';
import type { SubmitResult } from '@/state/records';
import type { SubmitOptions } from '@/sync/syncEngine';
import { useHaptics } from '@/ui';

export interface RecordSubmission<Type extends RecordType> {
  submitFormRecord: (
    data: RecordData<Type>,
    options?: Pick<SubmitOptions, 'history'>
  ) => Promise<SubmitResult>;
  /** Why the last attempt failed, worded for the user. */
  errorMessage: string | null;
}

/** Submits a form's record. The id lives as long as the form, so a double tap saves one record. */
export function useRecordSubmission<Type extends RecordType>(type: Type): RecordSubmission<Type> {
  const [id] = useState(createId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const playHaptic = useHaptics();

  return {
    errorMessage,
    async submitFormRecord(data, options) {
      const result = await submitWithOverride(type, data, { ...options, id });
      setErrorMessage(result.ok ? null : result.message);
      playHaptic(result.ok ? 'success' : 'error');
      return result;
    },
  };
}
