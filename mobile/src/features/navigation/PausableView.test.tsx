import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import { useGatedStore } from '@/state/updateGate';

import { PausableView } from './PausableView';

function renderCounter() {
  const store = createStore(() => 0);
  const getCount = jest.fn(store.getState);
  function Counter() {
    return <Text>{useGatedStore(store.subscribe, getCount)}</Text>;
  }
  const counter = <Counter />;
  render(<PausableView isPaused={false}>{counter}</PausableView>);
  return {
    getCount,
    setCount: (count: number) => act(() => store.setState(count)),
    setIsPaused: (isPaused: boolean) =>
      screen.rerender(<PausableView isPaused={isPaused}>{counter}</PausableView>),
  };
}

test('a visible view follows its store', () => {
  const { setCount } = renderCounter();
  setCount(1);

  expect(screen.getByText('1')).toBeVisible();
});

test('a paused view does not read a store that changes', () => {
  const { getCount, setCount, setIsPaused } = renderCounter();
  setIsPaused(true);
  getCount.mockClear();
  setCount(1);

  expect(getCount).not.toHaveBeenCalled();
});

test('a resumed view shows the changes made during the pause', () => {
  const { setCount, setIsPaused } = renderCounter();
  setIsPaused(true);
  setCount(1);
  setIsPaused(false);

  expect(screen.getByText('1')).toBeVisible();
});
