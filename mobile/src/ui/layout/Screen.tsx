// The scaffold of a full page: header, body, and optionally an add button, a footer and a side panel.
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';
import { borderWidths, layout, spacing } from '@/theme';

import { type Action, Button } from '../buttons/Button';
import { CORNER_BUTTON_SIZE, CornerButton } from '../buttons/CornerButton';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { Body, BodyBottomInsetContext, type BodyProps } from './Body';
import { Header, type HeaderContent } from './Header';
import { Surface } from './Surface';

interface TabScreenSlots {
  banner?: ReactNode;
  /** Beside the banner, where it takes no width from the title. */
  helpLink?: ReactNode;
  actions?: ReactNode;
}

/** Provided by the tab layout: what every tab's screen shows above and in its header. */
export const TabScreenContext = createContext<TabScreenSlots | null>(null);

interface ScreenProps extends HeaderContent, BodyProps {
  /** A corner button on phones, and a header button when wide. */
  addAction?: Action;
  /** Fixed beneath the body. */
  footer?: ReactNode;
  /** A panel on the right, shown only when wide. */
  aside?: ReactNode;
  /** Lifts the maximum content width, for grids and boards. */
  isFullWidth?: boolean;
}

export function Screen({
  addAction,
  footer,
  aside,
  isFullWidth,
  isScrollable,
  children,
  ...headerContent
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const tabScreen = use(TabScreenContext);
  const hasTabBar = tabScreen !== null && !isWide;
  const hasSideRail = tabScreen !== null && isWide;
  const cornerAction = isWide ? undefined : addAction;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: hasSideRail ? 0 : insets.left,
  };
  return (
    <Surface name="page" style={[styles.page, safeAreaPadding]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={selectStyles(styles, 'main', { constrained: !isFullWidth })}
      >
        <View style={styles.banner}>
          <View style={styles.main}>{tabScreen?.banner}</View>
          {tabScreen?.helpLink}
        </View>
        <Header {...headerContent} titleVariant="screenTitle">
          {isWide && addAction && <Button {...addAction} icon="plus" size="small" />}
          {tabScreen?.actions}
        </Header>
        <View style={styles.main}>
          <BodyBottomInsetContext value={cornerAction ? CORNER_BUTTON_SIZE + spacing.md : 0}>
            <Body isScrollable={isScrollable}>{children}</Body>
          </BodyBottomInsetContext>
          {cornerAction && <CornerButton {...cornerAction} />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
      {isWide && aside ? (
        <Surface name="card" role="complementary" style={styles.aside}>
          {aside}
        </Surface>
      ) : null}
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  main: { flex: 1 },
  constrained: { maxWidth: layout.contentMaxWidth },
  // The height is reserved, so that a banner never moves content under a finger. Its touch target
  // overlaps the header's top padding.
  banner: {
    flexDirection: 'row',
    height: sizes.target,
    marginBottom: -spacing.md,
    paddingHorizontal: layout.gutter,
    zIndex: 1,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  aside: {
    width: layout.asideWidth,
    gap: spacing.md,
    padding: layout.gutter,
    borderLeftWidth: borderWidths.strong,
    borderColor: colors.outline,
  },
}));
