import { pinSchema } from './pin';

test('a PIN keeps its leading zeros', () => {
  expect(pinSchema.parse('0042')).toBe('0042');
});

test.each(['123', '12345', '12a4', '1234\n', 1234])('%j is not a PIN', (input) => {
  expect(pinSchema.safeParse(input).success).toBe(false);
});
