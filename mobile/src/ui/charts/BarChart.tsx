// A bar chart for a card or page. Negative values extend below the zero line.
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { borderWidths, spacing } from '@/theme';

import { useTheme } from '../theme/themeContext';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { calculateBars, type ChartLayout } from './chartGeometry';

export function BarChart(chartProps: ChartProps): ReactElement {
  const { colors } = useTheme();

  function renderBars(layout: ChartLayout, selectedIndex: number): ReactElement[] {
    return calculateBars(layout).map((bar, index) => (
      <Rect
        key={index}
        {...bar}
        rx={Math.min(spacing.xxs, bar.width / 2, bar.height / 2)}
        fill={index === selectedIndex ? colors.yellow : colors.orange}
        stroke={index === selectedIndex ? colors.text : 'none'}
        strokeWidth={borderWidths.strong}
      />
    ));
  }

  return <ChartFrame {...chartProps} kind="bar" renderMarks={renderBars} />;
}
