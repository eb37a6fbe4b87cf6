import { DAY_MS, toInstant } from '@loafbook/core/calendar';
import { deriveApprovalKey, type ApprovalKey } from '@loafbook/core/records/approval';

import type { Services } from '../services';

/** Outlasts an idle session by 60 days, because an approved record may wait in a queue. */
const KEY_LIFETIME_MS = 90 * DAY_MS;

/** Lets the holder of `token` sign approvals as `userId`. A second call renews the key. */
export async function registerApprovalKey(
  { store, clock }: Services,
  userId: string,
  token: string
): Promise<ApprovalKey> {
  const key = deriveApprovalKey(userId, token);
  await store.approvals.saveKey({ ...key, expiresAt: toInstant(clock.now() + KEY_LIFETIME_MS) });
  return key;
}
