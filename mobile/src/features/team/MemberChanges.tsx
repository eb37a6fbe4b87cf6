// The recent changes to a member, newest first, with who made each and when.
import type { Books } from '@loafbook/core/books/books';
import type { Role } from '@loafbook/core/permissions';
import { sortVersions } from '@loafbook/core/review/fieldVersions';
import type { FieldValue, FieldVersion } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18next } from '@/i18n';
import { useBooks } from '@/state/books';
import { ListCard, ListRow, SectionLabel } from '@/ui';

import { getRowName, getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';

function describeChange(books: Books, { field, previousValue, value }: FieldVersion): string {
  const { t } = i18next;
  const formatRole = (role: FieldValue): string => t(`account.roles.${role as Role}`);
  const formatOutlet = (outletId: FieldValue): string =>
    getRowName(books, 'outlet', String(outletId));

  switch (field) {
    case 'active':
      return t(value ? 'team.changes.reactivated' : 'team.member.deactivated');
    case 'role':
      return t('team.changes.role', { from: formatRole(previousValue), to: formatRole(value) });
    case 'outletId':
      return value
        ? t('team.changes.assigned', { outlet: formatOutlet(value) })
        : t('team.changes.unassigned', { outlet: formatOutlet(previousValue) });
    default:
      return t('team.changes.name', { from: previousValue, to: value });
  }
}

function selectChanges(
  books: Books,
  memberId: string
): (FieldVersion & { description: string; userName: string })[] {
  return sortVersions(books.findRows('fieldVersion', 'subjectId', memberId))
    .reverse()
    .map((version) => ({
      ...version,
      description: describeChange(books, version),
      userName: getUserName(books, version.userId),
    }));
}

export function MemberChanges({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const changes = useBooks(selectChanges, memberId);
  if (changes.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('team.changes.title')}</SectionLabel>
      <ListCard aria-label={t('team.changes.title')}>
        {changes.map(({ id, description, effectiveAt, userName }) => (
          <ListRow
            key={id}
            title={description}
            subtitle={joinDetails(formatInstant(effectiveAt), userName)}
          />
        ))}
      </ListCard>
    </>
  );
}
