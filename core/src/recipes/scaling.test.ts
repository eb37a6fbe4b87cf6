import { fromUnits } from '@loafbook/test/support/testBakery';

import { batchesSchema, formatBatches, scaleRecipe } from './scaling';

test('an ingredient listed twice is added up', () => {
  const line = { itemId: 'flour', qty: fromUnits(100) };
  expect(scaleRecipe({ lines: [line, line], outputs: [] }, 1.5).lines).toEqual([
    { itemId: 'flour', qty: fromUnits(300) },
  ]);
});

test('expected units round half up', () => {
  const outputs = [{ itemId: 'loaf', expectedUnits: 45 }];
  expect(scaleRecipe({ lines: [], outputs }, 0.5).outputs[0]?.expectedUnits).toBe(23);
});

test.each([
  [1.005, true],
  [1.0005, false],
  [0, false],
])('%d batches is valid: %p', (batches, expected) => {
  expect(batchesSchema.safeParse(batches).success).toBe(expected);
});

test.each([
  [1, '1 mix', '1 mix'],
  [2.5, '1 mix', '2.5 mixes'],
  [3, 'tray', '3 trays'],
  [3, '2 trays', '3 × 2 trays'],
  [3, '1 kg dough', '3 × 1 kg dough'],
])('%d of %p reads %p', (batches, label, expected) => {
  expect(formatBatches(batches, label)).toBe(expected);
});
