import type { Member } from '@loafbook/core/team/tables';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { toCsvRows, type CsvRecord } from '../shared/export/csvRows';
import type { CsvContent } from '../shared/export/exportFiles';
import { getRowName } from '../shared/names';

export function buildMembersCsv(members: readonly Member[]): CsvContent {
  const records = members.map(({ name, email, role, outletId, active }): CsvRecord => ({
    person: name,
    email,
    role: i18next.t(`account.roles.${role}`),
    outlet: outletId && getRowName(getBooks(), 'outlet', outletId),
    status: i18next.t(active ? 'exports.activeMember' : 'team.member.deactivated'),
  }));
  return { title: i18next.t('exports.membersTitle'), rows: toCsvRows(records) };
}
