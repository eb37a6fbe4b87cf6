import { createTimeOrderedId, deriveRowId, ID_RANDOM_BYTE_COUNT } from './ids';
import { idSchema } from './schemas';

const createId = (time: string, randomByte: number) =>
  createTimeOrderedId(Date.parse(time), new Uint8Array(ID_RANDOM_BYTE_COUNT).fill(randomByte));

const EARLIER_ID = createId('2026-03-01T10:00:00.000Z', 0xff);
const LATER_ID = createId('2026-03-01T10:00:00.001Z', 0x00);

test('ids sort by time', () => {
  expect([LATER_ID, EARLIER_ID].sort()).toEqual([EARLIER_ID, LATER_ID]);
});

test("derived ids sort by their records' time", () => {
  const ids = [deriveRowId(EARLIER_ID, 'line:9'), deriveRowId(LATER_ID, 'line:0')];
  expect([...ids].sort()).toEqual(ids);
});

test('a derived id is a valid id', () => {
  expect(idSchema.safeParse(deriveRowId(EARLIER_ID, 'line:0')).success).toBe(true);
});

test('two records of the same millisecond derive different ids', () => {
  const simultaneousId = createId('2026-03-01T10:00:00.000Z', 0x01);
  expect(deriveRowId(simultaneousId, 'line:0')).not.toBe(deriveRowId(EARLIER_ID, 'line:0'));
});
