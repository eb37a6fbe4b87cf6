// A deactivated member's records are stored as rejections until a Manager accepts them.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { LIMITS } from '../limits';
import type { Member } from '../team/tables';
import { listFieldVersions } from './fieldVersions';
import type { Rejection } from './tables';

export function isHeld(rejection: Pick<Rejection, 'reason'>): boolean {
  return rejection.reason.code === 'member_deactivated';
}

/**
 * Whether `member` has sent more than the limits allow since their latest deactivation. Settled
 * records count too, so that dismissing a flood makes no room for another.
 */
export function isOverHeldLimit(books: Books, member: Member): boolean {
  const versions = listFieldVersions(books, member.id, 'active');
  const deactivationSequence = Math.max(0, ...versions.map((version) => version.sequence));
  const rejections = books
    .findRows('rejection', 'userId', member.userId)
    .filter((rejection) => rejection.sequence > deactivationSequence);
  const dataLength = sumBy(rejections, ({ dataJson }) => dataJson.length);
  return rejections.length > LIMITS.heldRecords || dataLength > LIMITS.heldDataLength;
}
