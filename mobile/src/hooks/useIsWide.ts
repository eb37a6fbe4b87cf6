import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme';

/** Whether the window is wide enough for the side rail, columns and centred dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
