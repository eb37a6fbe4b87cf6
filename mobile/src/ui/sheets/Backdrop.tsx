// The dimmed area behind a sheet or dialog.
// It is a plain responder because a Pressable would take the dialog's initial keyboard focus.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/themeContext';

export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Suppresses the click that a browser would send to the element beneath after a touch.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
