import type { Books } from '../books/books';
import type { Access } from '../permissions';
import type { RuleContext } from '../records/recordDefinition';
import { listFieldVersions, sortVersions } from '../review/fieldVersions';

/** Returns the role and outlet under which a late record was made, if either has changed since. */
export function findFormerAccess(
  books: Books,
  { author, at, isLate }: Pick<RuleContext, 'author' | 'at' | 'isLate'>
): Access | null {
  if (!isLate('member', author.id)) return null;

  function getFormerValue<Field extends keyof Access>(field: Field): Access[Field] {
    const versions = sortVersions(listFieldVersions(books, author.id, field));
    const nextChange = versions.find((version) => version.effectiveAt > at);
    return nextChange ? (nextChange.previousValue as Access[Field]) : author[field];
  }

  const role = getFormerValue('role');
  const outletId = getFormerValue('outletId');
  return role === author.role && outletId === author.outletId ? null : { role, outletId };
}
