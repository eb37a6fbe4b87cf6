// Replaces the focused route with the member's home tab.
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useMember } from '@/state/books';

import { getHomeModule } from './modules';

export function HomeRedirect(): null {
  const { href } = getHomeModule(useMember().role);
  useFocusEffect(
    useCallback(() => {
      // Replacing a sheet would stack a second tab navigator on the first.
      if (router.canDismiss()) router.dismissAll();
      router.replace(href);
    }, [href])
  );
  return null;
}
