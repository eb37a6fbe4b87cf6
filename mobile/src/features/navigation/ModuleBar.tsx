// The member's modules, as a tab bar on phones and a side rail on wide screens.
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/useIsWide';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useMember } from '@/state/books';
import { useIsDriving } from '@/state/ownTrip';
import { SideRail, TabBar } from '@/ui';

import { listModules, MORE_MODULE, splitModules } from './modules';

export function ModuleBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();
  const isWide = useIsWide();
  const isDriving = useIsDriving();
  const modules = isWide ? listModules(role, isDriving) : splitModules(role, isDriving).tabs;
  const routeName = state.routes[state.index]?.name;

  const selectModule = useStableCallback((name: string) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  });

  const barProps = {
    items: modules.map(({ name, icon }) => ({
      key: name,
      icon,
      label: t(`navigation.modules.${name}`),
    })),
    selectedKey: (modules.find(({ name }) => name === routeName) ?? MORE_MODULE).name,
    onSelect: selectModule,
  };
  return isWide ? <SideRail title={t('common.appName')} {...barProps} /> : <TabBar {...barProps} />;
}
