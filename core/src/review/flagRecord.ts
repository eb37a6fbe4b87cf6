import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import type { FlagReason } from './tables';

/** Lists the current record in Review. `key` tells apart several flags with the same code. */
export function flagRecord(context: RuleContext, reason: FlagReason, key = ''): void {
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
