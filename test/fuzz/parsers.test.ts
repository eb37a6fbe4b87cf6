import { LIMITS } from '@loafbook/core/limits';
import { formatAmount, parseMoney } from '@loafbook/core/money';
import { parseQuantity, toQuantity } from '@loafbook/core/quantity';
import fc from 'fast-check';

import { junkText, numberLikeText, scaleRuns } from './junk';

const typedText = fc.oneof(
  junkText,
  numberLikeText,
  numberLikeText.map((text) => text.repeat(500))
);

it('parseMoney refuses text, or returns an amount that survives formatting', () => {
  const property = fc.property(typedText, (text) => {
    const result = parseMoney(text);
    if (result.ok) expect(parseMoney(formatAmount(result.value))).toEqual(result);
  });
  fc.assert(property, scaleRuns(1000));
});

it('parseQuantity refuses text, or returns an integer within the limit', () => {
  const unitSizes = fc.integer({ min: 1, max: LIMITS.quantity }).map(toQuantity);
  const property = fc.property(typedText, unitSizes, (text, unitSize) => {
    const result = parseQuantity(text, unitSize);
    if (!result.ok) return;
    expect(Number.isInteger(result.value)).toBe(true);
    expect(Math.abs(result.value)).toBeLessThanOrEqual(LIMITS.quantity);
  });
  fc.assert(property, scaleRuns(1000));
});
