import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import type { FlagReason } from './tables';

const CORRECTION_CODES: readonly FlagReason['code'][] = [
  'cash_count_corrected',
  'dispatch_corrected',
  'leftovers_corrected',
  'payment_method_changed',
  'receipt_corrected',
  'repayment_voided',
  'tally_corrected',
];

/** A bakery always has an active Owner, so its only active member is that Owner. */
function isOnlyActiveMember({ books, author }: RuleContext): boolean {
  return books.listRows('member').every(({ id, active }) => id === author.id || !active);
}

/** Lists the current record in Review. `key` tells apart several flags with the same code. */
export function flagRecord(context: RuleContext, reason: FlagReason, key = ''): void {
  // A correction is flagged only so that someone other than its author sees it.
  if (CORRECTION_CODES.includes(reason.code) && isOnlyActiveMember(context)) return;
  context.books.putRow('reviewFlag', {
    id: deriveRowId(context.recordId, `flag:${reason.code}:${key}`),
    recordId: context.recordId,
    recordType: context.recordType,
    reason,
    dataJson: null,
    userId: context.author.userId,
    createdAt: context.at,
    settledAt: null,
    settledBy: null,
  });
}

/** Stores `data` with the current record's first flag, since a flag can outlive the record's rows. */
export function attachDataToFlags({ books, recordId }: RuleContext, data: unknown): void {
  const firstFlag = books.listWrittenRows('reviewFlag').find((flag) => flag.recordId === recordId);
  if (firstFlag) books.putRow('reviewFlag', { ...firstFlag, dataJson: JSON.stringify(data) });
}
