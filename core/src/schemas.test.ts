import { daySchema, describeSchemaError, nameSchema } from './schemas';

test.each(['a\0b', '\ud83c', '  ', 'x'.repeat(121)])('the name %j is invalid', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('a name keeps emoji and loses outer spaces', () => {
  expect(nameSchema.parse(' Bread 🍞 ')).toBe('Bread 🍞');
});

test.each(['0000-01-01', '2026-02-30', '9999-01-01'])('the day %p is invalid', (day) => {
  expect(daySchema.safeParse(day).success).toBe(false);
});

test('an error at the root is described without a path', () => {
  expect(describeSchemaError(nameSchema.safeParse(1).error!)).toMatch(/^Invalid input/);
});
