import { randomUUID } from 'node:crypto';

import { sortBy } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';
import type { Access } from '@loafbook/core/permissions';
import type { Membership } from '@loafbook/core/team/accounts';
import type { Bakery, Member } from '@loafbook/core/team/tables';

import type { Account, MemberContext, Session } from '../store/accountStore';

export function createMember(
  { userId, email }: Account,
  { role, outletId }: Access,
  name = email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength))
): Member {
  return { id: randomUUID(), userId, name, email, role, outletId, active: true };
}

export function toMembership(bakery: Bakery, member: Member): Membership {
  return { bakeryId: bakery.id, bakeryName: bakery.name, memberId: member.id, role: member.role };
}

export function listActiveContexts(session: Session): MemberContext[] {
  return session.memberContexts.filter(({ member }) => member.active);
}

export function listMemberships(session: Session): Membership[] {
  return sortBy(
    listActiveContexts(session).map(({ bakery, member }) => toMembership(bakery, member)),
    (membership) => membership.bakeryName,
    (membership) => membership.bakeryId
  );
}
