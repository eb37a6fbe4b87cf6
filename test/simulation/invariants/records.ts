import assert from 'node:assert/strict';

import type { SimulatedBakery } from '../simulatedBakery';

export function checkNoErrors({ runtime }: SimulatedBakery) {
  if (runtime.errors.length > 0) throw runtime.errors[0];
}

export function checkQueuesAreEmpty({ devices }: SimulatedBakery) {
  for (const { engine, identity } of devices) {
    const { pendingRecords, quarantinedCount } = engine?.getState() ?? {};
    assert.equal(pendingRecords?.length, 0, `${identity.deviceId} has pending records`);
    assert.equal(quarantinedCount, 0, `${identity.deviceId} has quarantined records`);
  }
}

/** The server has each saved record once and in order, and none that the device refused. */
export function checkRecordsArriveOnce({ devices, stored }: SimulatedBakery) {
  for (const { submissions, identity } of devices) {
    const storedIds = stored.records.findRows('memberId', identity.memberId).map(({ id }) => id);
    const expectedIds = submissions
      .filter(({ id, outcome }) =>
        outcome === 'unknown' ? storedIds.includes(id) : outcome === 'saved'
      )
      .map(({ id }) => id);
    assert.deepEqual(storedIds, [...new Set(expectedIds)]);
  }
}

/** `checkDevicesMatchServer` shows that these rows reach their authors and the Managers. */
export function checkRejectionsAreListed({ stored }: SimulatedBakery) {
  assert.deepEqual(
    stored.books
      .listRows('rejection')
      .map(({ id }) => id)
      .sort(),
    stored.records
      .findRows('status', 'rejected')
      .map(({ id }) => id)
      .sort()
  );
}
