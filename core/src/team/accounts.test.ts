import { formatInviteCode, signInRequestSchema } from './accounts';

test('a sign-in request ignores case and spaces', () => {
  expect(signInRequestSchema.parse({ email: ' Owner@Example.com ', code: '123 456' })).toEqual({
    email: 'owner@example.com',
    code: '123456',
  });
});

test('an invite code is shown in groups of four', () => {
  expect(formatInviteCode('K7M2QX9A')).toBe('K7M2 QX9A');
});
