import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import type { SimulatedBakery } from '../simulatedBakery';

/**
 * Lists the records that must have taken effect: those that the server accepted, on arrival or
 * through Review. `data` is as submitted on the device, so it does not depend on sync.
 */
export function listAppliedRecords<Type extends RecordType>(
  { stored, devices }: SimulatedBakery,
  type: Type
) {
  const appliedIds = new Set<string>();
  for (const record of stored.records.findRows('status', 'accepted')) {
    appliedIds.add(record.id);
    if (record.type === 'review.accept') appliedIds.add(JSON.parse(record.dataJson).rejectionId);
  }
  const submissions = devices
    .flatMap((device) => device.submissions)
    .filter((submission) => submission.type === type && appliedIds.has(submission.id));
  const dataById = new Map(submissions.map(({ id, data }) => [id, data as RecordData<Type>]));
  return [...dataById].map(([id, data]) => ({ id, data }));
}
