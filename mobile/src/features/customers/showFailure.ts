import type { UseFormSetError } from 'react-hook-form';

import type { SubmitResult } from '@/state/records';

/** Shows a refused amount beside its field, and any other failure as the form's root error. */
export function showFailure(
  setError: UseFormSetError<{ amount: string }>,
  { reason, message }: Extract<SubmitResult, { ok: false }>
): void {
  setError(reason.code === 'exceeds_balance' ? 'amount' : 'root', { message });
}
