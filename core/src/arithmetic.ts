// Exact integer arithmetic for money and quantities.

export class UnsafeIntegerError extends RangeError {
  constructor(value: number) {
    super(`Expected a safe integer, received ${value}`);
  }
}

/** Returns `value` with -0 normalised to 0. Throws unless it is a safe integer. */
export function requireSafeInteger(value: number): number {
  if (!Number.isSafeInteger(value)) throw new UnsafeIntegerError(value);
  return value === 0 ? 0 : value;
}

/**
 * Computes value × multiplier ÷ divisor with a single rounding. Halves round away from zero, so
 * that a reversal is the exact negative of what it reverses. `divisor` must be positive.
 */
export function scaleInteger(value: number, multiplier: number, divisor: number): number {
  const product = BigInt(value) * BigInt(multiplier);
  const half = product < 0n ? -BigInt(divisor) : BigInt(divisor);
  return requireSafeInteger(Number((2n * product + half) / (2n * BigInt(divisor))));
}

export function sumBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number
): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}
