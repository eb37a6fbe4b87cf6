// Turns a Manager's PIN into an approval: through the server, or else their session on this device.
import {
  deriveApprovalKey,
  signApproval,
  type Approval,
  type ApprovedContent,
} from '@loafbook/core/records/approval';
import type { Member } from '@loafbook/core/team/tables';

import { listDeviceMembers, verifyDevicePin } from '@/state/deviceMembers';
import { getFailureMessage } from '@/state/failureMessages';
import { getWorkspace } from '@/state/workspace';
import { ApiError, type ApiFailureCode } from '@/sync/api';

export interface ApprovalFailure {
  ok: false;
  message: string;
  /** False if typing a PIN again cannot succeed. */
  canRetry: boolean;
}
type ApprovalResult = { ok: true; approval: Approval } | ApprovalFailure;

const OUTAGE_CODES: ApiFailureCode[] = ['unreachable', 'database_unavailable', 'internal_error'];

export function canApproveOffline(approver: Member): boolean {
  return listDeviceMembers().some(({ memberId, hasPin }) => hasPin && memberId === approver.id);
}

async function approveOnDevice(
  approver: Member,
  pin: string,
  record: ApprovedContent
): Promise<ApprovalResult> {
  const authorId = getWorkspace().identity.memberId;
  const result = await verifyDevicePin(approver.id, pin);
  if (!result.ok) return { ...result, canRetry: result.remainingAttempts > 0 };
  const key = deriveApprovalKey(approver.userId, result.token);
  return { ok: true, approval: signApproval(key, authorId, record) };
}

export async function obtainApproval(
  approver: Member,
  pin: string,
  record: ApprovedContent
): Promise<ApprovalResult> {
  const { engine } = getWorkspace();
  const isOnDevice = canApproveOffline(approver);
  if (isOnDevice && !engine.getState().isOnline) return approveOnDevice(approver, pin, record);
  try {
    const approval = await engine.transport.createApproval({
      approverId: approver.id,
      pin,
      record,
    });
    return { ok: true, approval };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isOutage = OUTAGE_CODES.includes(error.code);
    if (isOutage && isOnDevice) return approveOnDevice(approver, pin, record);
    const canRetry = isOutage || error.code === 'wrong_pin';
    return { ok: false, message: getFailureMessage(error.code), canRetry };
  }
}
