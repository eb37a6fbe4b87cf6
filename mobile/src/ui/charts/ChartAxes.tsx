// A chart's grid lines and axis labels.
import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { borderWidths, fonts } from '@/theme';

import { useTextColors, useTheme } from '../theme/themeContext';
import type { ChartLayout } from './chartGeometry';

interface ChartAxesProps {
  layout: ChartLayout;
  fontSize: number;
}

export function ChartAxes({ layout, fontSize }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { fontSize, fontFamily: fonts.regular, fill: useTextColors().secondary };
  return (
    <G>
      {layout.ticks.map(({ value, y, label }) => (
        <G key={value}>
          <Line
            x1={layout.plot.left}
            x2={layout.plot.right}
            y1={y}
            y2={y}
            stroke={value === 0 ? colors.fieldEdge : colors.divider}
            strokeWidth={borderWidths.thin}
          />
          <Text {...textProps} x={label.x} y={label.y} textAnchor="end">
            {label.text}
          </Text>
        </G>
      ))}
      {layout.pointLabels.map(({ text, x, y }) => (
        <Text key={x} {...textProps} x={x} y={y} textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
}
