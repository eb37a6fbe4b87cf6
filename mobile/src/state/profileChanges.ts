import type { Books } from '@loafbook/core/books/books';

import type { Profile } from './accountStorage';

/** Returns the names and role in `books` if the profile's copies of them are out of date. */
export function findProfileChanges(profile: Profile, books: Books): Partial<Profile> | null {
  const membership = profile.memberships.find(({ bakeryId }) => bakeryId === profile.bakeryId);
  const member = membership && books.getRow('member', membership.memberId);
  const bakery = membership && books.getRow('bakery', membership.bakeryId);
  if (!member || !bakery) return null;
  const isCurrent =
    profile.name === member.name &&
    membership.role === member.role &&
    membership.bakeryName === bakery.name;
  if (isCurrent) return null;
  const memberships = profile.memberships.map((other) =>
    other === membership ? { ...other, role: member.role, bakeryName: bakery.name } : other
  );
  return { name: member.name, memberships };
}
