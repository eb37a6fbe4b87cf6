// A list may contain only its rows, so its role cannot go on the scroll view, which also holds the
// header. It belongs on FlashList's container of cells, which accepts no props.
import { type Ref, useCallback } from 'react';
import type { View } from 'react-native';

/** Returns the ref for the first row. */
export function useListRole(listboxLabel?: string): Ref<View> | undefined {
  return useCallback(
    (row: (View & HTMLElement) | null) => {
      const cellContainer = row?.parentElement?.parentElement;
      cellContainer?.setAttribute('role', listboxLabel ? 'listbox' : 'list');
      if (listboxLabel) cellContainer?.setAttribute('aria-label', listboxLabel);
    },
    [listboxLabel]
  );
}
