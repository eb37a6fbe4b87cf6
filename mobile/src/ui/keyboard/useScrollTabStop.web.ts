import { type Ref, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { TAB_STOP_SELECTOR } from './findWrapTarget';

/** Makes a scroll view a Tab stop while it contains none, so that the arrow keys can scroll it. */
export function useScrollTabStop(): Ref<ScrollView> | undefined {
  const ref = useRef<ScrollView & HTMLElement>(null);
  useEffect(() => {
    const element = ref.current;
    if (element?.querySelector(TAB_STOP_SELECTOR)) element.removeAttribute('tabindex');
    else element?.setAttribute('tabindex', '0');
  });
  return ref;
}
