// The area between the header and footer of a screen or sheet.
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { layout, spacing } from '@/theme';

import { useScrollTabStop } from '../keyboard/useScrollTabStop';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';

/** The height of whatever floats over the bottom of the body. */
export const BodyBottomInsetContext = createContext(0);

/** The content padding for a list that scrolls in place of the body. */
export function useBodyPadding(): ViewStyle {
  return {
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: layout.gutter + use(BodyBottomInsetContext),
  };
}

export interface BodyProps {
  /** Pass false when the child scrolls itself, as VirtualList does. It then fills the body unpadded. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Body({ isScrollable = true, children }: BodyProps): ReactElement {
  const padding = useBodyPadding();
  const scrollViewRef = useScrollTabStop();
  if (!isScrollable) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { gap: spacing.md } });
