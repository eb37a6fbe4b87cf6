// The coordinates of a chart's axes, line and bars. It has no UI imports, so a PDF can use it too.

const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];
/** An upper estimate of a character's width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.65;
const LABEL_GAP = 8;
const EDGE_PADDING = 8;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_BAR_WIDTH = 44;

export interface ChartPoint {
  /** The text on the horizontal axis. */
  label: string;
  /** An integer, such as kobo or a count. */
  value: number;
  /** Where the point lies along a line chart, such as a timestamp. It defaults to the index. */
  position?: number;
  /** Replaces `label` beside the selected value and in the text alternative. */
  description?: string;
}

export interface ChartOptions {
  kind: 'line' | 'bar';
  /** At least one, in ascending order of position. */
  points: readonly ChartPoint[];
  width: number;
  height: number;
  fontSize: number;
  formatValue: (value: number) => string;
}

export interface Coordinates {
  x: number;
  y: number;
}

/** `x` is the end of a value label and the middle of a point label. `y` is the text baseline. */
interface AxisLabel extends Coordinates {
  text: string;
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  ticks: { value: number; y: number; label: AxisLabel }[];
  pointLabels: AxisLabel[];
  /** One per point. */
  marks: Coordinates[];
  zeroY: number;
}

export interface Bar extends Coordinates {
  width: number;
  height: number;
}

/** Returns at least two evenly spaced round integers that span `min` to `max`. */
export function calculateTicks(min: number, max: number): number[] {
  if (min === max) return min === 0 ? [0, 1] : calculateTicks(Math.min(0, min), Math.max(0, max));
  const minStep = Math.max(1, (max - min) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Maps the extent of `domain` onto `start` to `end`. A single value maps to the midpoint. */
function createScale(domain: number[], start: number, end: number): (value: number) => number {
  const min = Math.min(...domain);
  const span = Math.max(...domain) - min;
  return (value) => start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}

function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/** Shifts labels inside the chart, and drops each that would overlap or repeat the one before. */
function fitLabels(labels: AxisLabel[], { width, fontSize }: ChartOptions): AxisLabel[] {
  const fittedLabels: AxisLabel[] = [];
  let minX = 0;
  for (const label of labels) {
    const halfWidth = estimateTextWidth(label.text, fontSize) / 2;
    const x = Math.max(halfWidth, Math.min(label.x, width - halfWidth));
    if (x - halfWidth < minX || label.text === fittedLabels.at(-1)?.text) continue;
    fittedLabels.push({ ...label, x });
    minX = x + halfWidth + LABEL_GAP;
  }
  return fittedLabels;
}

/** A bar chart's value axis includes zero. A line chart's spans only its values. */
export function calculateChartLayout(options: ChartOptions): ChartLayout {
  const { kind, points, width, height, fontSize, formatValue } = options;
  const values = [...points.map(({ value }) => value), ...(kind === 'bar' ? [0] : [])];
  const tickValues = calculateTicks(Math.min(...values), Math.max(...values));
  const axisWidth = Math.max(
    ...tickValues.map((value) => estimateTextWidth(formatValue(value), fontSize))
  );
  const plot = {
    left: axisWidth + LABEL_GAP,
    right: width,
    top: fontSize,
    bottom: height - fontSize - LABEL_GAP - EDGE_PADDING,
  };
  const inset = kind === 'bar' ? (plot.right - plot.left) / points.length / 2 : EDGE_PADDING;
  const positions = points.map((point, index) => point.position ?? index);
  const getX = createScale(positions, plot.left + inset, plot.right - inset);
  const getY = createScale(tickValues, plot.bottom, plot.top);
  const marks = points.map((point, index) => ({
    x: getX(point.position ?? index),
    y: getY(point.value),
    text: point.label,
  }));
  const pointLabels = marks.map((mark) => ({ ...mark, y: height - EDGE_PADDING }));
  const ticks = tickValues.map((value) => {
    const y = getY(value);
    return { value, y, label: { text: formatValue(value), x: axisWidth, y: y + fontSize / 3 } };
  });
  return { plot, ticks, marks, pointLabels: fitLabels(pointLabels, options), zeroY: getY(0) };
}

/** Returns SVG path data. A stepped line holds each value until the next mark. */
export function buildLinePath(marks: readonly Coordinates[], isStepped = false): string {
  const commands = marks.map(({ x, y }, index) => {
    if (index === 0) return `M${x} ${y}`;
    return isStepped ? `H${x}V${y}` : `L${x} ${y}`;
  });
  return commands.join('');
}

export function calculateBars({ plot, marks, zeroY }: ChartLayout): Bar[] {
  const slotWidth = (plot.right - plot.left) / marks.length;
  const width = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  return marks.map(({ x, y }) => ({
    x: x - width / 2,
    y: Math.min(y, zeroY),
    width,
    height: Math.abs(y - zeroY),
  }));
}

export function findNearestIndex(marks: readonly Coordinates[], x: number): number {
  const distances = marks.map((mark) => Math.abs(mark.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}

/** Places a horizontal bar on an axis that spans zero and `values`, in fractions of its length. */
export function calculateBarSpan(
  value: number,
  values: readonly number[]
): { start: number; length: number } {
  const min = Math.min(0, ...values);
  const span = Math.max(0, ...values) - min || 1;
  return { start: (Math.min(0, value) - min) / span, length: Math.abs(value) / span };
}
