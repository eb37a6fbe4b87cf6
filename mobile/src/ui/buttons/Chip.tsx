// A pill: a shortcut button, or a checkable option when `isSelected` is given.
import { type ReactElement, use } from 'react';

import { type AccentColor, borderWidths, radii, spacing } from '@/theme';

import { Surface } from '../layout/Surface';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { SurfaceContext } from '../theme/themeContext';
import type { Action } from './Button';
import { FlatPressable } from './FlatPressable';
import { memoizeControl } from './memoizeControl';

interface ChipProps extends Action {
  icon?: IconName;
  isSelected?: boolean;
  /** The fill while selected. */
  color?: AccentColor;
  role?: 'button' | 'checkbox' | 'radio';
  /** Smaller type and padding, for a crowded row. */
  isDense?: boolean;
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDense,
  color = 'yellow',
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const parentSurface = use(SurfaceContext);
  const textColor = isSelected ? 'primary' : 'secondary';
  return (
    <FlatPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={selectStyles(styles, 'chip', { segment: role === 'radio' })}
    >
      <Surface
        name={isSelected ? color : parentSurface}
        style={selectStyles(styles, 'content', { selected: isSelected, dense: isDense })}
      >
        {icon && <Icon name={icon} size="small" color={textColor} />}
        <Text variant={isDense ? 'captionBold' : 'chip'} color={textColor} numberOfLines={1}>
          {label}
        </Text>
      </Surface>
    </FlatPressable>
  );
});

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  chip: { borderRadius: radii.pill, maxWidth: '100%' },
  segment: { flexGrow: 1 },
  content: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.sm,
    gap: spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldEdge,
  },
  dense: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.outline },
}));
