// Mounts a tab only while it is selected, so that a sale renders no other tab. React's Activity
// is unsuitable: store hooks miss the changes made while it is hidden, and show stale figures.
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { RouteGuard, type RouteGuardProps } from './RouteGuard';

export function TabScene({ routeName, children }: RouteGuardProps): ReactElement | null {
  // Not useIsFocused, because the selected tab loses focus while it is visible beneath a sheet.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  return isSelected ? <RouteGuard routeName={routeName}>{children}</RouteGuard> : null;
}
