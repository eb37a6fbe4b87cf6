import { sortBy } from '@loafbook/core/collections';

import { i18next } from '@/i18n';

import type { ChartOptions } from './chartGeometry';

const MAX_LISTED_POINT_COUNT = 31;

/** Returns a chart's text alternative: every value, or the ends and extremes of a long series. */
export function describeChart(
  label: string,
  { points, formatValue }: Pick<ChartOptions, 'points' | 'formatValue'>
): string {
  const entries = points.map((point) => ({
    value: point.value,
    text: i18next.t('common.chart.point', {
      label: point.description ?? point.label,
      value: formatValue(point.value),
    }),
  }));
  if (entries.length <= MAX_LISTED_POINT_COUNT) {
    const values = entries.map(({ text }) => text).join('; ');
    return i18next.t('common.chart.list', { label, values });
  }
  const sortedEntries = sortBy(entries, ({ value }) => value);
  return i18next.t('common.chart.summary', {
    label,
    first: entries[0]?.text,
    last: entries.at(-1)?.text,
    lowest: sortedEntries[0]?.text,
    highest: sortedEntries.at(-1)?.text,
  });
}
