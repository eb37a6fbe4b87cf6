// Wraps every tab. A hidden tab keeps its state but has no subscriptions, so a sale skips it.
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactElement } from 'react';

import { RouteGuard, type RouteGuardProps } from './RouteGuard';

export function TabScene({ routeName, children }: RouteGuardProps): ReactElement {
  // Focus is the wrong signal: the selected tab loses it while still visible beneath a sheet.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  return (
    <RouteGuard routeName={routeName}>
      <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>
    </RouteGuard>
  );
}
