// One tab's screen. Those in the phone's tab bar are paused while another is selected, and the
// rest are unmounted, which bounds the memory in use.
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import {
  type ParamListBase,
  useNavigation,
  useNavigationState,
} from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { useMember } from '@/state/books';

import { splitModules } from './modules';
import { PausableView } from './PausableView';
import { RouteGuard, type RouteGuardProps } from './RouteGuard';

/** Counts the times that the tab was selected other than by a press on it. */
function useLinkVisitCount(isSelected: boolean): number {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [visitCount, setVisitCount] = useState(0);
  const [wasSelected, setWasSelected] = useState(isSelected);
  const [wasPressed, setWasPressed] = useState(false);
  useEffect(() => navigation.addListener('tabPress', () => setWasPressed(true)), [navigation]);

  if (isSelected !== wasSelected) {
    if (isSelected && !wasPressed) setVisitCount(visitCount + 1);
    setWasSelected(isSelected);
    setWasPressed(false);
  }
  return visitCount;
}

export function TabScene({ routeName, children }: RouteGuardProps): ReactElement | null {
  const { role } = useMember();
  // Not useIsFocused, because the selected tab loses focus while it is visible beneath a sheet.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  const linkVisitCount = useLinkVisitCount(isSelected);
  const isInTabBar = splitModules(role).tabs.some(({ name }) => name === routeName);
  if (!isSelected && !isInTabBar) return null;

  return (
    <RouteGuard routeName={routeName}>
      {/* A link remounts the screen, so that no earlier search or mode hides its target. */}
      <PausableView key={`${role}/${linkVisitCount}`} isPaused={!isSelected}>
        {children}
      </PausableView>
    </RouteGuard>
  );
}
