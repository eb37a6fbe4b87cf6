import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import { Stepper } from './Stepper';

function StatefulStepper(props: Partial<ComponentProps<typeof Stepper>>) {
  const [value, setValue] = useState(2);
  return <Stepper label="Batches" value={value} onChange={setValue} {...props} />;
}

async function replaceText(text: string, options?: { skipBlur: boolean }) {
  fireEvent.changeText(screen.getByLabelText('Batches'), '');
  await userEvent.type(screen.getByLabelText('Batches'), text, options);
}

test('adds a fractional step without floating-point error', () => {
  render(<StatefulStepper step={0.28} decimalPlaces={2} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase Batches' }));
  expect(screen.getByLabelText('Batches')).toHaveDisplayValue('2.28');
});

test('disables the minus button at min', () => {
  render(<StatefulStepper min={2} />);
  expect(screen.getByRole('button', { name: 'Decrease Batches' })).toBeDisabled();
});

test('accepts a decimal comma', async () => {
  render(<StatefulStepper decimalPlaces={2} />);
  await replaceText('1,5');
  expect(screen.getByLabelText('Batches')).toHaveDisplayValue('1.5');
});

test('shows an error for a fraction when decimalPlaces is 0', async () => {
  render(<StatefulStepper />);
  await replaceText('1.5', { skipBlur: true });
  expect(screen.getByText('Use a whole number.')).toBeOnTheScreen();
});

test('restores the previous value, not a valid prefix, after input above max', async () => {
  render(<StatefulStepper max={50} />);
  await replaceText('120');
  expect(screen.getByLabelText('Batches')).toHaveDisplayValue('2');
});
