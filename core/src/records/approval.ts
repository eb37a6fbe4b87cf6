// A Manager's approval of another member's override: an HMAC over the record's content.
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';

import { toCanonicalJson } from '../canonicalJson';
import { idSchema, nameSchema, reasonSchema } from '../schemas';
import { pinSchema } from '../team/pin';

const digestSchema = z.hash('sha256');

export const approvalSchema = z.object({
  /** The `userId` of the Manager. */
  approvedBy: idSchema,
  keyId: digestSchema,
  signature: digestSchema,
});
export type Approval = z.output<typeof approvalSchema>;

const approvedContentSchema = z.object({
  id: idSchema,
  type: nameSchema,
  data: z.unknown(),
  override: reasonSchema,
});
export type ApprovedContent = z.output<typeof approvedContentSchema>;

export const approvalRequestSchema = z.object({
  /** The member id of the Manager. */
  approverId: idSchema,
  pin: pinSchema,
  record: approvedContentSchema,
});
export type ApprovalRequest = z.output<typeof approvalRequestSchema>;

/** Signs approvals in the name of `userId`. */
export interface ApprovalKey {
  id: string;
  secret: string;
  userId: string;
}

function computeHmac(key: string, message: string): string {
  return bytesToHex(hmac(sha256, key, message));
}

/** The derivation is one-way, so the key reveals nothing of `token`. */
export function deriveApprovalKey(userId: string, token: string): ApprovalKey {
  return {
    id: computeHmac(token, 'approval key id'),
    secret: computeHmac(token, 'approval key secret'),
    userId,
  };
}

/** `authorId` is a member id, so the signature also binds the bakery. */
export function signApproval(
  key: ApprovalKey,
  authorId: string,
  { id, type, data, override }: ApprovedContent
): Approval {
  // A sale gets its receipt number when it is queued, which is after its approval.
  const enteredData = { ...(data as object), receiptNumber: undefined };
  const message = toCanonicalJson([authorId, id, type, enteredData, override]);
  return { approvedBy: key.userId, keyId: key.id, signature: computeHmac(key.secret, message) };
}
