import type { Ref } from 'react';
import type { View } from 'react-native';

/** On Android and iOS, a row's role needs no matching parent. */
export function useListRole(_listboxLabel?: string): Ref<View> | undefined {
  return undefined;
}
