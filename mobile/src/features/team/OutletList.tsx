// The bakery's stores, shops and vans.
import type { Books } from '@loafbook/core/books/books';
import type { Member } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { ListRow, VirtualList } from '@/ui';

import { joinDetails } from '../shared/names';
import { OUTLET_ICONS } from './outletIcons';

function selectActiveMembers(books: Books): Member[] {
  return books.listRows('member').filter((member) => member.active);
}

export function OutletList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const outlets = useOutlets();
  const members = useBooks(selectActiveMembers);

  return (
    <VirtualList
      items={outlets}
      getKey={(outlet) => outlet.id}
      header={header}
      renderRow={({ id, name, kind }) => {
        const count = members.filter((member) => member.outletId === id).length;
        return (
          <ListRow
            icon={OUTLET_ICONS[kind]}
            title={name}
            subtitle={joinDetails(
              t(`team.outlet.kinds.${kind}`),
              count > 0 && t('team.outlet.memberCount', { count })
            )}
            hasChevron
            onPress={() => router.navigate(`/team/outlet/${id}`)}
          />
        );
      }}
    />
  );
}
