import type { RowChange } from '@loafbook/core/books/tables';

import { getRowKey } from '../books/revisions';
import type { MemberContext } from '../store/accountStore';
import type { BakeryReader } from '../store/bakeryStore';
import { isSamePosition, type LogEntry, type LogPosition } from '../store/changeLog';
import { calculateViewHash } from './cursor';
import { toAcknowledgement, toVisibleChanges, type Page, type PageLimits } from './page';

/** A device applies a page atomically, so it needs only the last image of each row. */
function mergeChanges(entries: readonly LogEntry[]): RowChange[] {
  const changes = entries.flatMap((entry) => entry.changes);
  const changesByKey = new Map(
    changes.map((change) => [getRowKey(change.kind, change.id), change])
  );
  return [...changesByKey.values()];
}

/**
 * Detects a role or outlet that the member gained and lost again between two pulls. Their device
 * holds none of the rows for it, and a later entry supersedes it.
 */
function isSupersededAccess({ member }: MemberContext, { kind, row }: RowChange): boolean {
  return (
    kind === 'member' &&
    row?.id === member.id &&
    calculateViewHash(row) !== calculateViewHash(member)
  );
}

/**
 * Reads the changes after `position`. Returns undefined if the log does not continue from there,
 * because it was pruned or the database was restored.
 */
export async function readLogPage(
  reader: BakeryReader,
  context: MemberContext,
  position: LogPosition,
  limits: PageLimits
): Promise<Page | undefined> {
  const head = context.head.position;
  if (isSamePosition(position, head)) return { changes: [], position, more: false, snapshot: null };

  // The member's role is known only as of `head`, so the page stops there.
  const entries = await reader.readLog(position.sequence, head.sequence, limits.targetBytes);
  const lastEntry = entries.at(-1);
  if (!lastEntry || !isSamePosition(position, entries[0]?.from)) return undefined;

  const changes = mergeChanges(entries).filter((change) => !isSupersededAccess(context, change));
  const acknowledgements = entries
    .flatMap((entry) => entry.receipts)
    .filter((receipt) => receipt.memberId === context.member.id)
    .map(toAcknowledgement);
  return {
    changes: [...toVisibleChanges(context, changes), ...acknowledgements],
    position: lastEntry.to,
    more: lastEntry.to.sequence < head.sequence,
    snapshot: null,
  };
}
