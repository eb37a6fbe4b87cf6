import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';
import { LineChart } from './LineChart';

const POINTS = [
  { label: 'Monday', value: -7 },
  { label: 'Tuesday', value: 13 },
];

describe.each([
  ['LineChart', LineChart],
  ['BarChart', BarChart],
])('%s', (_name, Chart) => {
  function renderChart(points = POINTS) {
    render(<Chart label="Profit" points={points} formatValue={String} />);
  }

  test('says when it has no data', () => {
    renderChart([]);
    expect(screen.getByText('There is nothing to chart yet.')).toBeVisible();
  });

  test('lists its values in the text alternative', () => {
    renderChart();
    expect(screen.getByRole('img')).toHaveAccessibleName('Profit. Monday: -7; Tuesday: 13.');
  });

  test('summarises a long series in the text alternative', () => {
    renderChart(Array.from({ length: 40 }, (_, day) => ({ label: `Day ${day}`, value: day % 30 })));
    expect(screen.getByRole('img')).toHaveAccessibleName(/Highest, Day 29: 29\.$/);
  });

  test('shows the value nearest to a tap', () => {
    renderChart();
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 60 } });
    expect(screen.getByText('-7')).toBeVisible();
  });
});
