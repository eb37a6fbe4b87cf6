import { includeEntries } from '@loafbook/core/history/referencedEntries';
import { previewOverride } from '@loafbook/core/records/applyRecord';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import { createId } from '@/device/ids';
import { selectMember } from '@/state/books';
import { getCurrentTime } from '@/state/clock';
import { submitRecord, type SubmitResult } from '@/state/records';
import { getWorkspace } from '@/state/workspace';
import type { SubmitOptions } from '@/sync/syncEngine';

import { requestOverride } from './overrideRequest';

/**
 * Like `submitRecord`, but opens the override sheet if a Manager may waive the refusal. Dismissing
 * the sheet returns the original refusal.
 */
export async function submitWithOverride<Type extends RecordType>(
  type: Type,
  data: RecordData<Type>,
  { id = createId(), history }: Pick<SubmitOptions, 'id' | 'history'> = {}
): Promise<SubmitResult> {
  const result = await submitRecord(type, data, { id, history });
  if (result.ok) return result;

  const { books, identity } = getWorkspace();
  const record = { id, type, data };
  const refusals = previewOverride(
    includeEntries(books, history),
    { ...record, deviceId: identity.deviceId, at: getCurrentTime() },
    { bakeryId: identity.bakeryId, author: selectMember(books) }
  );
  if (!refusals.some(({ code }) => code === result.reason.code)) return result;

  const grant = await requestOverride({ record, refusals });
  return grant ? submitRecord(type, data, { id, history, ...grant }) : result;
}
