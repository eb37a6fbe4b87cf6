// Lists the modules that do not fit in the tab bar.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useMember } from '@/state/books';
import { useIsDriving } from '@/state/ownTrip';
import { ListCard, ListRow, Screen } from '@/ui';

import { HomeRedirect } from './HomeRedirect';
import { splitModules } from './modules';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();
  const { overflow } = splitModules(useMember().role, useIsDriving());
  if (overflow.length === 0) return <HomeRedirect />;
  return (
    <Screen title={t('navigation.modules.more')} overline={bakery.name}>
      <ListCard>
        {overflow.map(({ name, icon, href }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`navigation.modules.${name}`)}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
