// A brief message at the top of the window. Touches pass through everything but its undo button.
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, layout, radii, spacing, springs } from '@/theme';

import { Chip } from '../buttons/Chip';
import { Row } from '../layout/Row';
import { Surface } from '../layout/Surface';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import { useIsMotionReduced } from '../theme/themeContext';
import { STATUS_STYLES } from './statusStyles';
import { type ToastContent, undoToast } from './toastStore';

export function Toast({ message, status, onUndo }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useIsMotionReduced() ? 0 : -spacing.xxxl);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, springs.toast)), [offset]);

  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Animated.View pointerEvents="box-none" style={[styles.bounds, position]}>
        <Surface name={status === 'error' ? 'red' : 'bar'} style={styles.toast}>
          <Row role="alert" flex={1} style={styles.message}>
            <Icon name={STATUS_STYLES[status].icon} size="small" color="yellow" />
            <Text variant="captionBold">{message}</Text>
          </Row>
          {onUndo && <Chip label={t('common.undo')} onPress={undoToast} />}
        </Surface>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  // Two lines fit in the height that a Screen reserves above its header, clear of its buttons.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  bounds: { width: '100%', maxWidth: layout.confirmMaxWidth },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target - spacing.xs,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.controlEdge,
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, pointerEvents: 'none' },
}));
