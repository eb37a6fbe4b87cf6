import { toQuantity, type ItemUnits } from '@loafbook/core/quantity';

import { BLANK_QUANTITY, mixedQuantitySchema, parseMixedQuantity } from './mixedQuantity';

const flour: ItemUnits = { recipeUnit: 'g', purchaseUnit: 'bag', factor: toQuantity(50_000_000) };
const schema = mixedQuantitySchema.transform((values, context) =>
  parseMixedQuantity(flour, values, context)
);
const parseValues = (values: object) => schema.safeParse({ ...BLANK_QUANTITY, ...values });

test.each([
  [{ quantity: '3', remainder: '12' }, 162_000],
  [{ quantity: '3' }, 150_000],
  [{ remainder: '12,5' }, 12_500],
  [{ quantity: '2', unit: 'bulk', remainder: '250' }, 2250],
  [{ quantity: '500', unit: 'recipe', remainder: '12' }, 500],
])('%j of flour is %d g', (values, expectedGrams) => {
  expect(parseValues(values).data).toBe(expectedGrams * 1000);
});

test.each([
  [{}, 'quantity'],
  [{ quantity: '0', remainder: '0' }, 'quantity'],
  [{ quantity: '200,000', remainder: '1' }, 'quantity'],
  [{ quantity: '3', remainder: 'half' }, 'remainder'],
  [{ quantity: '3', remainder: '-1' }, 'remainder'],
])('%j has one error, on %s', (values, expectedField) => {
  expect(parseValues(values).error?.issues).toMatchObject([{ path: [expectedField] }]);
});
