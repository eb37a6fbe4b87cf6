// A labelled button in one of five variants.
import { type ReactElement, use } from 'react';

import { borderWidths, spacing, type SurfaceName } from '@/theme';

import { Spinner } from '../feedback/Spinner';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { SurfaceContext, useTheme } from '../theme/themeContext';
import { memoizeControl } from './memoizeControl';
import { RaisedPressable } from './RaisedPressable';

export interface Action {
  label: string;
  onPress: () => void;
}

const VARIANTS = {
  primary: { surface: 'orange', shadow: 'control', color: 'primary' },
  dark: { surface: 'bar', shadow: 'none', color: 'primary' },
  secondary: { surface: 'card', shadow: 'none', color: 'primary' },
  dashed: { surface: 'page', shadow: 'none', color: 'secondary' },
  danger: { surface: 'redTint', shadow: 'none', color: 'red' },
} as const;

const LEAD_SURFACES: readonly SurfaceName[] = ['orange', 'yellow', 'teal', 'plum'];

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  flex?: number;
  /** Takes a share of its row's free width. Unlike `flex`, it lets the row wrap. */
  canGrow?: boolean;
  'aria-label'?: string;
}

export const Button = memoizeControl(function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading,
  isDisabled,
  flex,
  canGrow,
  ...pressableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { surface, shadow, color } = VARIANTS[variant];
  const parentSurface = use(SurfaceContext);
  // In dark mode, a filled secondary button would look the same as the dark one beside it.
  const isOutlined =
    useTheme().isDark && variant === 'secondary' && LEAD_SURFACES.includes(parentSurface);
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isLoading}
      isSingleTap
      {...pressableProps}
      isDisabled={isDisabled || isLoading}
      surface={isOutlined ? parentSurface : surface}
      shadow={shadow}
      radius="button"
      style={canGrow ? styles.growing : { flex }}
      contentStyle={selectStyles(styles, 'content', {
        small: size === 'small',
        neutral: variant === 'secondary' || variant === 'dark',
        outlined: isOutlined,
        dashed: variant === 'dashed',
        danger: variant === 'danger',
      })}
    >
      {isLoading ? <Spinner /> : icon && <Icon name={icon} color={color} />}
      <Text variant={size === 'small' ? 'chip' : 'button'} color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </RaisedPressable>
  );
});

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  content: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  small: { minHeight: sizes.target },
  neutral: { borderColor: colors.controlEdge },
  growing: { flexGrow: 1 },
  outlined: { borderColor: colors.textOnBright },
  dashed: { borderStyle: 'dashed', borderWidth: borderWidths.thin, borderColor: colors.fieldEdge },
  danger: { borderColor: colors.red },
}));
