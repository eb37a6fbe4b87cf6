import { pushRequestSchema, type PushResponse } from '@loafbook/core/sync/protocol';

import { verifyApprovals } from '../approvals/verifyApprovals';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import { parseIncomingRecord } from './incomingRecord';
import type { PushQueue } from './pushQueue';

/** Resolves once the records of `body` are committed. */
export async function pushRecords(
  services: Services,
  queue: PushQueue,
  authenticateRequest: () => Promise<MemberContext>,
  body: unknown
): Promise<PushResponse> {
  const receivedAt = services.clock.now();
  const { bakery, member } = await authenticateRequest();
  const { sentAt, records, previousRecordId, atomic } = parseRequest(pushRequestSchema, body);
  const results = await queue.enqueuePush(bakery.id, {
    memberId: member.id,
    sentAt: Date.parse(sentAt),
    receivedAt,
    previousRecordId,
    atomic,
    records: await verifyApprovals(services, member.id, records.map(parseIncomingRecord)),
  });
  return { results };
}
