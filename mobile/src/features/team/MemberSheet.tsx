// Opens the form of the member that the URL names.
import type { Books } from '@loafbook/core/books/books';
import type { Member } from '@loafbook/core/team/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { MemberForm } from './MemberForm';

function selectMemberById(books: Books, memberId: string): Member | undefined {
  return books.getRow('member', memberId);
}

export function MemberSheet(): ReactElement {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<'/team/member/[memberId]'>();
  const member = useBooks(selectMemberById, memberId);
  if (member) return <MemberForm key={member.id} member={member} />;
  return <UnavailableSheet title={t('team.notFound')} message={t('team.member.missing')} />;
}
