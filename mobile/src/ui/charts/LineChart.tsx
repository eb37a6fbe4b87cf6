// A line chart for a card or page.
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { borderWidths } from '@/theme';

import { useTheme } from '../theme/themeContext';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { buildLinePath, type ChartLayout } from './chartGeometry';

const LINE_WIDTH = 3;
const DOT_RADIUS = 3.5;
const SELECTED_DOT_RADIUS = 6;
const MAX_DOT_COUNT = 31;

interface LineChartProps extends ChartProps {
  /** For a value that holds until it next changes, such as a price. */
  isStepped?: boolean;
}

export function LineChart({ isStepped, ...chartProps }: LineChartProps): ReactElement {
  const { colors } = useTheme();

  function renderLine({ marks }: ChartLayout, selectedIndex: number): ReactElement {
    const selectedMark = marks[selectedIndex];
    return (
      <>
        <Path
          d={buildLinePath(marks, isStepped)}
          fill="none"
          stroke={colors.orange}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marks.length <= MAX_DOT_COUNT &&
          marks.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={colors.orange} />
          ))}
        {selectedMark && (
          <Circle
            cx={selectedMark.x}
            cy={selectedMark.y}
            r={SELECTED_DOT_RADIUS}
            fill={colors.yellow}
            stroke={colors.text}
            strokeWidth={borderWidths.strong}
          />
        )}
      </>
    );
  }

  return <ChartFrame {...chartProps} kind="line" renderMarks={renderLine} />;
}
