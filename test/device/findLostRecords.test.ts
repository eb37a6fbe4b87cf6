import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { findLostRecords } from '@/sync/findLostRecords';

const RECORDS = Array.from({ length: 6 }, (_, index) => ({ id: String(index) }) as RecordEnvelope);

test.each([0, 1, 2, 3, 4, 5, 6])('finds the records after the first %d', async (storedCount) => {
  const lostRecords = await findLostRecords(RECORDS, async (id) => Number(id) < storedCount);
  expect(lostRecords).toEqual(RECORDS.slice(storedCount));
});
