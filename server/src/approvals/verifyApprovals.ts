import { timingSafeEqual } from 'node:crypto';

import { signApproval, type ApprovalKey } from '@loafbook/core/records/approval';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import type { Services } from '../services';
import type { IncomingRecord } from '../sync/incomingRecord';

function isAuthentic(record: RecordEnvelope, authorId: string, keys: ApprovalKey[]): boolean {
  const { approval, override } = record;
  const key = keys.find(({ id }) => id === approval?.keyId);
  if (!key || !override || key.userId !== approval?.approvedBy) return false;
  const expected = signApproval(key, authorId, { ...record, override });
  return timingSafeEqual(Buffer.from(expected.signature), Buffer.from(approval.signature));
}

/** Adds a refusal to each record whose approval is not authentic. Core checks the signer's role. */
export async function verifyApprovals(
  { store, clock }: Services,
  authorId: string,
  records: IncomingRecord[]
): Promise<IncomingRecord[]> {
  const keyIds = records.flatMap(({ envelope }) => envelope?.approval?.keyId ?? []);
  if (keyIds.length === 0) return records;
  const storedKeys = await store.approvals.findKeys(keyIds);
  const keys = storedKeys.filter(({ expiresAt }) => Date.parse(expiresAt) > clock.now());

  return records.map((record) => {
    const { envelope } = record;
    if (!envelope?.approval || isAuthentic(envelope, authorId, keys)) return record;
    const { approvedBy } = envelope.approval;
    return { ...record, refusal: { code: 'invalid_approval', approvedBy } };
  });
}
