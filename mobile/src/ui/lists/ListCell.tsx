// The CellRendererComponent for every FlashList.
// A browser delivers onLayout asynchronously, and FlashList throws if the list has shrunk below the
// cell's index by then. This cell forwards the event only to the handler that is current.
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
