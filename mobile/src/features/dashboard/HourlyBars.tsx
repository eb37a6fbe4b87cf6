// A bar chart of revenue by hour, with the peak hour highlighted.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { borderWidths, spacing } from '@/theme';
import { Column, Row, Text, useTheme } from '@/ui';

import { formatHour } from './formatHour';

/** The chart always spans these hours, and widens to include any other hour with revenue. */
const DEFAULT_HOUR_RANGE = [6, 18];
const CHART_HEIGHT = 52;
const BASELINE_Y = CHART_HEIGHT - borderWidths.strong;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = BASELINE_Y - borderWidths.strong;
const BAR_WIDTH_FRACTION = 0.72;
const BAR_OPACITY = 0.35;

/** `revenues` is indexed by hour. */
export function HourlyBars({ revenues }: { revenues: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tradingHours = revenues.flatMap((revenue, hour) => (revenue === 0 ? [] : [hour]));
  const firstHour = Math.min(...DEFAULT_HOUR_RANGE, ...tradingHours);
  const lastHour = Math.max(...DEFAULT_HOUR_RANGE, ...tradingHours);
  const peakRevenue = Math.max(1, ...revenues);
  const peakHour = revenues.indexOf(peakRevenue);
  const slotPercent = 100 / (lastHour - firstHour + 1);

  return (
    <Column gap="xxs">
      <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
        {revenues.slice(firstHour, lastHour + 1).map((revenue, index) => {
          const isPeak = firstHour + index === peakHour;
          const height = Math.max(MIN_BAR_HEIGHT, (revenue / peakRevenue) * MAX_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercent}%`}
              y={BASELINE_Y - height}
              width={`${BAR_WIDTH_FRACTION * slotPercent}%`}
              height={height}
              rx={Math.min(spacing.xxs, height / 2)}
              fill={isPeak ? colors.yellow : colors.textOnBright}
              fillOpacity={isPeak ? 1 : BAR_OPACITY}
              stroke={isPeak ? colors.textOnBright : 'none'}
              strokeWidth={borderWidths.strong}
            />
          );
        })}
      </Svg>
      <Row justify="space-between">
        <Text variant="caption">{formatHour(firstHour)}</Text>
        {peakHour >= 0 && (
          <Text variant="captionBold">{t('dashboard.peak', { hour: formatHour(peakHour) })}</Text>
        )}
        <Text variant="caption">{formatHour(lastHour)}</Text>
      </Row>
    </Column>
  );
}
