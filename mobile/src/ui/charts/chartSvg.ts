// Charts as SVG markup for PDFs, with the same geometry as on screen.
import escapeHtml from 'escape-html';

import { printTheme } from '@/theme';

import {
  buildLinePath,
  calculateBars,
  calculateBarSpan,
  calculateChartLayout,
  type Bar,
  type ChartOptions,
  type Coordinates,
} from './chartGeometry';

const { colors, fontFamily, fontSizes, lineWidths } = printTheme;
const CHART_SIZE = { width: 500, height: 180, fontSize: fontSizes.body };
const RANKING_ROW = { height: 26, baseline: 14, barTop: 18, barHeight: 7 };
const MAX_LABEL_LENGTH = 60;
const LINE_WIDTH = 2;

function buildText(
  text: string,
  { x, y }: Coordinates,
  anchor: 'start' | 'middle' | 'end'
): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="${fontFamily}"
    font-size="${CHART_SIZE.fontSize}" fill="${colors.text}">${escapeHtml(text)}</text>`;
}

function buildBar({ x, y, width, height }: Bar): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${colors.accent}"/>`;
}

function buildPath(marks: Coordinates[], color: string, width: number): string {
  return `<path d="${buildLinePath(marks)}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function buildSvg(height: number, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CHART_SIZE.width} ${height}">${elements.join('')}</svg>`;
}

export function buildChartSvg(
  chart: Pick<ChartOptions, 'kind' | 'points' | 'formatValue'>
): string {
  const layout = calculateChartLayout({ ...chart, ...CHART_SIZE });
  const { plot, ticks, pointLabels, marks } = layout;
  const axes = ticks.flatMap(({ y, label }) => [
    buildPath(
      [plot.left, plot.right].map((x) => ({ x, y })),
      colors.line,
      lineWidths.thin
    ),
    buildText(label.text, label, 'end'),
  ]);
  const labels = pointLabels.map((label) => buildText(label.text, label, 'middle'));
  const dots = marks.map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${LINE_WIDTH}" fill="${colors.accent}"/>`
  );
  const series =
    chart.kind === 'bar'
      ? calculateBars(layout).map(buildBar)
      : [buildPath(marks, colors.accent, LINE_WIDTH), ...dots];
  return buildSvg(CHART_SIZE.height, [...axes, ...labels, ...series]);
}

/** Draws one horizontal bar per point, beneath its label and value. */
export function buildRankingSvg({
  points,
  formatValue,
}: Pick<ChartOptions, 'points' | 'formatValue'>): string {
  const { width } = CHART_SIZE;
  const values = points.map(({ value }) => value);
  const elements = points.flatMap(({ label, value }, index) => {
    const top = index * RANKING_ROW.height;
    const y = top + RANKING_ROW.baseline;
    const { start, length } = calculateBarSpan(value, values);
    const text = label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH)}…` : label;
    return [
      buildText(text, { x: 0, y }, 'start'),
      buildText(formatValue(value), { x: width, y }, 'end'),
      buildBar({
        x: start * width,
        y: top + RANKING_ROW.barTop,
        width: length * width,
        height: RANKING_ROW.barHeight,
      }),
    ];
  });
  return buildSvg(points.length * RANKING_ROW.height, elements);
}
