// Everyone in the bakery: active members first, then by role and name.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { ROLES } from '@loafbook/core/permissions';
import { normalizeName } from '@loafbook/core/search';
import type { Member } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '@/hooks/useSearch';
import { useBooks } from '@/state/books';
import { useIsOnline } from '@/state/syncStatus';
import { EmptyState, Notice, SearchField, VirtualList } from '@/ui';

import { ListHeading } from '../shared/export/ListHeading';
import { buildMembersCsv } from './buildMembersCsv';
import { describeAccess } from './describeAccess';
import { MemberRow } from './MemberRow';
import { useSyncTimes } from './useSyncTimes';

type ListedMember = Member & { accessText: string };

function selectMembers(books: Books): ListedMember[] {
  return sortBy(
    books.listRows('member'),
    (member) => (member.active ? 0 : 1),
    (member) => ROLES.indexOf(member.role),
    (member) => normalizeName(member.name)
  ).map((member) => ({ ...member, accessText: describeAccess(books, member) }));
}

function getSearchText({ name, accessText }: ListedMember): string {
  return `${name} ${accessText}`;
}

export function MemberList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const members = useBooks(selectMembers);
  const matches = useSearch(members, getSearchText, query);
  const syncTimes = useSyncTimes();
  const isOnline = useIsOnline();

  return (
    <VirtualList
      items={matches}
      getKey={(member) => member.id}
      renderRow={(member) => (
        <MemberRow
          member={member}
          subtitle={member.accessText}
          syncTimes={syncTimes}
          onPress={() => router.navigate(`/team/member/${member.id}`)}
        />
      )}
      header={
        <>
          {header}
          {members.length > 1 ? (
            <SearchField label={t('team.members.search')} value={query} onChangeText={setQuery} />
          ) : (
            <EmptyState
              drawing="bun"
              title={t('team.members.emptyTitle')}
              message={t('team.members.emptyMessage')}
              action={{
                label: t('team.members.emptyAction'),
                onPress: () => router.navigate('/team/invite'),
              }}
            />
          )}
          {!isOnline && <Notice message={t('team.sync.offline')} />}
          {members.length > 1 && matches.length > 0 && (
            <ListHeading
              label={t('exports.headings.byRole')}
              buildCsv={() => buildMembersCsv(matches)}
            />
          )}
        </>
      }
      empty={<Notice message={t('common.picker.noMatches', { query })} />}
    />
  );
}
