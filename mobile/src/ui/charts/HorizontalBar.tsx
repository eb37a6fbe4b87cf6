// One bar of a ranking. It lies beneath a row's name and value, so a long name can wrap.
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { spacing } from '@/theme';

import { useTheme } from '../theme/themeContext';
import { calculateBarSpan } from './chartGeometry';

const BAR_SHAPE = { height: spacing.xs, rx: spacing.xxs };

interface HorizontalBarProps {
  value: number;
  /** Every value of the ranking, which sets the scale. */
  values: readonly number[];
}

export function HorizontalBar({ value, values }: HorizontalBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { start, length } = calculateBarSpan(value, values);
  return (
    <Svg aria-hidden width="100%" height={BAR_SHAPE.height}>
      <Rect {...BAR_SHAPE} width="100%" fill={isDark ? colors.outline : colors.well} />
      <Rect
        {...BAR_SHAPE}
        x={`${start * 100}%`}
        width={`${length * 100}%`}
        fill={value < 0 ? colors.plum : colors.orange}
      />
    </Svg>
  );
}
