// A number in a small disc: red for what needs attention, dark for a quantity.
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { Surface } from '../layout/Surface';
import { Text } from '../text/Text';
import { createThemedStyles, selectStyles } from '../theme/styles';

interface CountBadgeProps {
  count: number;
  variant?: 'alert' | 'quantity';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, variant = 'alert', style }: CountBadgeProps): ReactElement {
  const styles = useStyles();
  const isQuantity = variant === 'quantity';
  return (
    <Surface
      name={isQuantity ? 'bar' : 'red'}
      style={[selectStyles(styles, 'badge', { large: isQuantity }), style]}
    >
      <Text
        variant={isQuantity ? 'figureSmall' : 'badge'}
        color={isQuantity ? 'yellow' : 'primary'}
        numberOfLines={1}
      >
        {count}
      </Text>
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, scale }) => ({
  badge: {
    minWidth: 20 * scale,
    minHeight: 20 * scale,
    paddingHorizontal: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: {
    minWidth: 26 * scale,
    minHeight: 26 * scale,
    borderWidth: isDark ? borderWidths.thin : 0,
    borderColor: colors.yellow,
  },
}));
