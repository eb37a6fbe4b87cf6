// Which refusals a Manager may waive, and on whose authority a record waives them.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { hasPermission } from '../permissions';
import type { Member } from '../team/tables';
import type { RecordEnvelope } from './envelope';
import { Refusal, type RefusalReason } from './refusal';

/** The closed list of refusals that an override waives. */
export type OverridableReason = Extract<
  RefusalReason,
  {
    code:
      | 'insufficient_stock'
      | 'price_mismatch'
      | 'cancel_needs_manager'
      | 'over_credit_limit'
      | 'discount_over_limit'
      | 'return_needs_manager';
  }
>;

/** A Manager's authority to break the rules that allow it. */
export interface Override {
  reason: string;
  approvedBy: string;
  /** Collects the refusals that the record has avoided so far. */
  waivedRefusals: OverridableReason[];
}

export function canApprove(member: Member): boolean {
  return member.active && hasPermission(member, 'supervise');
}

export function listApprovers(books: Books): Member[] {
  return sortBy(books.listRows('member').filter(canApprove), (member) => member.name);
}

/**
 * The server checks an approval's signature before this runs. The approver must hold the role when
 * the record arrives, because a demoted Manager could otherwise backdate an approval.
 */
export function getOverride(books: Books, record: RecordEnvelope, author: Member): Override | null {
  const { override: reason, approval } = record;
  if (!reason) return null;
  if (!approval && !hasPermission(author, 'supervise')) return null;

  const approvedBy = approval?.approvedBy ?? author.userId;
  if (approval && !books.findRows('member', 'userId', approvedBy).some(canApprove)) {
    throw new Refusal('invalid_approval', { approvedBy });
  }
  return { reason, approvedBy, waivedRefusals: [] };
}

/** Rules raise every overridable refusal through this function. */
export function refuseUnlessOverridden(override: Override | null, reason: OverridableReason): void {
  if (!override) throw new Refusal(reason.code, reason);
  override.waivedRefusals.push(reason);
}
