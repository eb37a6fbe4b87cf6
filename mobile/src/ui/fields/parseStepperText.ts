import { parseDecimal } from '@loafbook/core/decimal';

export interface StepperLimits {
  min: number;
  max: number;
  /** The number of decimal digits that may be typed. */
  decimalPlaces: number;
}

type StepperError = 'notInteger' | 'notDecimal' | 'belowMin' | 'aboveMax';

export function parseStepperText(
  text: string,
  { min, max, decimalPlaces }: StepperLimits
): number | StepperError {
  const result = parseDecimal(text, decimalPlaces);
  if (!result.ok) return decimalPlaces === 0 ? 'notInteger' : 'notDecimal';

  const value = result.value / 10 ** decimalPlaces;
  if (value < min) return 'belowMin';
  if (value > max) return 'aboveMax';
  return value;
}
