import type { Ref } from 'react';
import type { ScrollView } from 'react-native';

/** On Android and iOS, a hardware keyboard reaches a scroll view without help. */
export function useScrollTabStop(): Ref<ScrollView> | undefined {
  return undefined;
}
