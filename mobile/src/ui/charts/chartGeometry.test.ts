import {
  buildLinePath,
  calculateBars,
  calculateBarSpan,
  calculateChartLayout,
  calculateTicks,
  type ChartPoint,
} from './chartGeometry';

function calculateLayout(kind: 'line' | 'bar', points: ChartPoint[]) {
  return calculateChartLayout({
    kind,
    points,
    width: 300,
    height: 160,
    fontSize: 12,
    formatValue: String,
  });
}

function createPoints(values: number[]) {
  return values.map((value, index) => ({ label: `Day ${index}`, value }));
}

test.each([
  [58_000, 66_000, [58_000, 60_000, 62_000, 64_000, 66_000]],
  [-30, 120, [-50, 0, 50, 100, 150]],
  [0, 2, [0, 1, 2]],
  [60, 60, [0, 20, 40, 60]],
  [-60, -60, [-60, -40, -20, 0]],
  [0, 0, [0, 1]],
])('ticks from %d to %d are round integers', (min, max, expectedTicks) => {
  expect(calculateTicks(min, max)).toEqual(expectedTicks);
});

test('a single point is centred horizontally', () => {
  const { marks, plot } = calculateLayout('line', createPoints([5]));
  expect(marks[0]!.x).toBeCloseTo((plot.left + plot.right) / 2);
});

test('points are spaced by position', () => {
  const points = [0, 1, 4].map((position) => ({ label: '', value: 1, position }));
  const [first, second, third] = calculateLayout('line', points).marks;
  expect((second!.x - first!.x) / (third!.x - first!.x)).toBeCloseTo(0.25);
});

test('a negative bar extends down from zero', () => {
  const layout = calculateLayout('bar', createPoints([10, -10]));
  expect(calculateBars(layout)[1]).toMatchObject({
    y: layout.zeroY,
    height: layout.plot.bottom - layout.zeroY,
  });
});

test('bar heights are proportional to their values', () => {
  const [shortBar, tallBar] = calculateBars(calculateLayout('bar', createPoints([90, 100])));
  expect(shortBar!.height / tallBar!.height).toBeCloseTo(0.9);
});

test('labels that would overlap are dropped', () => {
  const { pointLabels } = calculateLayout('line', createPoints(Array(365).fill(1)));
  expect(pointLabels.length).toBeLessThan(6);
});

test('a stepped line holds its value until the next mark', () => {
  const marks = [
    { x: 0, y: 9 },
    { x: 5, y: 2 },
  ];
  expect(buildLinePath(marks, true)).toBe('M0 9H5V2');
});

test.each([
  [30, [30, -10], { start: 0.25, length: 0.75 }],
  [-10, [30, -10], { start: 0, length: 0.25 }],
  [0, [0], { start: 0, length: 0 }],
])('the horizontal bar of %d among %j extends from zero', (value, values, expectedSpan) => {
  expect(calculateBarSpan(value, values)).toEqual(expectedSpan);
});
