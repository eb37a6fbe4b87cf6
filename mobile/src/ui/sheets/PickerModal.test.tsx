import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { WindowCover } from '../layout/WindowCover';
import { Text } from '../text/Text';
import { PickerModal } from './PickerModal';

function CoveredPicker({ isCovered }: { isCovered: boolean }) {
  return (
    <>
      <PickerModal title="Item" onClose={jest.fn()}>
        <Text>Flour</Text>
      </PickerModal>
      {isCovered && <WindowCover label="Locked">{null}</WindowCover>}
    </>
  );
}

const queryOption = () => screen.queryByText('Flour', { includeHiddenElements: true });

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('an open picker is hidden on Android while the window is covered', () => {
  render(<CoveredPicker isCovered={false} />);
  screen.rerender(<CoveredPicker isCovered />);
  expect(queryOption()).toBeNull();
});

test('the picker is shown again when the cover is removed', () => {
  render(<CoveredPicker isCovered />);
  screen.rerender(<CoveredPicker isCovered={false} />);
  expect(queryOption()).toBeOnTheScreen();
});
