// The Owner's lists of people, open invites and outlets.
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery } from '@/state/books';
import { Screen, Segments } from '@/ui';

import { InviteList } from './InviteList';
import { MemberList } from './MemberList';
import { OutletList } from './OutletList';

const SECTIONS = {
  members: { List: MemberList, addKey: 'team.invite.title', addHref: '/team/invite' },
  invites: { List: InviteList, addKey: 'team.invite.title', addHref: '/team/invite' },
  outlets: { List: OutletList, addKey: 'team.outlet.add', addHref: '/team/outlet/new' },
} as const;

type SectionName = keyof typeof SECTIONS;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();
  const [sectionName, setSectionName] = useState<SectionName>('members');
  const { List, addKey, addHref } = SECTIONS[sectionName];

  return (
    <Screen
      title={t('navigation.modules.team')}
      overline={bakery.name}
      addAction={{ label: t(addKey), onPress: () => router.navigate(addHref) }}
      isScrollable={false}
    >
      <List
        header={
          <Segments
            label={t('navigation.modules.team')}
            options={(Object.keys(SECTIONS) as SectionName[]).map((value) => ({
              value,
              label: t(`team.sections.${value}`),
            }))}
            value={sectionName}
            onChange={setSectionName}
          />
        }
      />
    </Screen>
  );
}
