// A button whose press replaces what is on screen. The second tap of a double tap reaches neither
// the button nor whatever takes its place, while the rest of the window stays responsive.
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { blockDoubleTap } from './DoubleTapGuard';

export function SingleTapButton({
  flex,
  onPress,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactElement {
  const containerRef = useRef<View>(null);

  function handlePress(): void {
    if (containerRef.current) blockDoubleTap(containerRef.current.getBoundingClientRect());
    onPress();
  }

  return (
    <View ref={containerRef} style={{ flex }}>
      <Button {...buttonProps} onPress={handlePress} />
    </View>
  );
}
