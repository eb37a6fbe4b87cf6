// The recent changes to a member's name, role, outlet and activation.
import type { Books } from '@loafbook/core/books/books';
import type { Role } from '@loafbook/core/permissions';
import type { FieldValue, FieldVersion } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18next } from '@/i18n';

import { FieldChangeList } from '../shared/FieldChangeList';
import { getRowName } from '../shared/names';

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

export function MemberChanges({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldChangeList
      title={t('team.changes.title')}
      subjectId={memberId}
      describeChange={describeChange}
    />
  );
}
