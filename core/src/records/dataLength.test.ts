import { LIMITS } from '../limits';
import { checkDataLength } from './dataLength';

test('data at the length limit is accepted', () => {
  expect(checkDataLength('x'.repeat(LIMITS.recordDataLength))).toBeUndefined();
});

test('longer data is refused', () => {
  expect(checkDataLength('x'.repeat(LIMITS.recordDataLength + 1))?.code).toBe('invalid_record');
});
