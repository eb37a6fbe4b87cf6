// What every chart shares: axes, the selected value, a text alternative and the empty state.
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getArrowKeyProps } from '../keyboard/getArrowKeyProps';
import { Column } from '../layout/Column';
import { Figure } from '../text/Figure';
import { Text } from '../text/Text';
import { useTheme } from '../theme/themeContext';
import { ChartAxes } from './ChartAxes';
import {
  calculateChartLayout,
  findNearestIndex,
  type ChartLayout,
  type ChartOptions,
  type ChartPoint,
} from './chartGeometry';
import { describeChart } from './describeChart';

const CHART_HEIGHT = 170;
const AXIS_FONT_SIZE = 12;

export interface ChartProps {
  /** Says what the values are, and opens the text alternative. */
  label: string;
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  /** The point whose value shows until the user selects one. It defaults to the last. */
  defaultIndex?: number;
  emptyMessage?: string;
}

interface ChartFrameProps extends ChartProps {
  kind: ChartOptions['kind'];
  renderMarks: (layout: ChartLayout, selectedIndex: number) => ReactNode;
}

export function ChartFrame({
  kind,
  label,
  points,
  formatValue,
  defaultIndex = points.length - 1,
  emptyMessage,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useTheme();
  const [width, setWidth] = useState(0);
  const [pointerX, setPointerX] = useState<number | null>(null);
  if (points.length === 0) {
    return <Text color="secondary">{emptyMessage ?? t('common.chart.empty')}</Text>;
  }

  const height = CHART_HEIGHT * scale;
  const fontSize = AXIS_FONT_SIZE * scale;
  const layout = calculateChartLayout({ kind, points, width, height, fontSize, formatValue });
  const selectedIndex = pointerX === null ? defaultIndex : findNearestIndex(layout.marks, pointerX);
  const selectedPoint = points[selectedIndex];
  const selectNeighbour = (step: number): void =>
    setPointerX(layout.marks[selectedIndex + step]?.x ?? pointerX);
  return (
    <Column gap="xxs">
      {selectedPoint && (
        <Column gap="none" aria-live={pointerX === null ? 'off' : 'polite'}>
          <Figure size="medium">{formatValue(selectedPoint.value)}</Figure>
          <Text variant="caption" color="secondary">
            {selectedPoint.description ?? selectedPoint.label}
          </Text>
        </Column>
      )}
      <View
        {...getArrowKeyProps(selectNeighbour)}
        accessible
        role="img"
        aria-label={describeChart(label, { points, formatValue })}
        style={[styles.plot, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
        onResponderMove={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
        onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
            <ChartAxes layout={layout} fontSize={fontSize} />
            {renderMarks(layout, selectedIndex)}
          </Svg>
        )}
      </View>
    </Column>
  );
}

// Event coordinates are relative to the target, which must therefore never be a child.
const styles = StyleSheet.create({ plot: { pointerEvents: 'box-only', userSelect: 'none' } });
