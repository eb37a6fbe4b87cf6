import { LIMITS } from '../limits';
import { pushRequestSchema } from './protocol';

const parsePush = (records: unknown[]) =>
  pushRequestSchema.safeParse({ sentAt: '2026-03-02T05:00:00.000Z', records });

test('a malformed record does not fail its push', () => {
  expect(parsePush([null, 'junk']).success).toBe(true);
});

test('a push of too many records is refused', () => {
  expect(parsePush(Array(LIMITS.recordsPerPush + 1).fill({})).success).toBe(false);
});
