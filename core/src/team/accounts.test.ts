import { signInRequestSchema } from './accounts';

test('a sign-in request ignores case and spaces', () => {
  expect(signInRequestSchema.parse({ email: ' Owner@Example.com ', code: '123 456' })).toEqual({
    email: 'owner@example.com',
    code: '123456',
  });
});
