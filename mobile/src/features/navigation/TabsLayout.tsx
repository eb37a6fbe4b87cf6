// The tab navigator.
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsWide } from '@/hooks/useIsWide';
import { useMember } from '@/state/books';

import { usePdfPreload } from '../shared/export/usePdfPreload';
import { ModuleBar } from './ModuleBar';
import { getHomeModule } from './modules';
import { TabScene } from './TabScene';
import { TabScreenProvider } from './TabScreenProvider';

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const homeModule = getHomeModule(useMember().role);
  usePdfPreload();
  return (
    <TabScreenProvider>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        screenLayout={({ route, children }) => (
          <TabScene routeName={route.name}>{children}</TabScene>
        )}
        tabBar={(props) => <ModuleBar {...props} />}
      >
        {/* The back button returns to the first route, so that has to be the member's home. */}
        <Tabs.Screen name={homeModule.name} />
      </Tabs>
    </TabScreenProvider>
  );
}
