// The refused record that is waiting for an override, which OverrideSheet renders.
import type { Approval, ApprovedContent } from '@loafbook/core/records/approval';
import type { OverridableReason } from '@loafbook/core/records/override';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { closeSheet } from '@/ui';

/** The envelope fields that authorise an override. A Manager's own record needs no `approval`. */
export interface OverrideGrant {
  override: string;
  approval?: Approval;
}

export interface OverrideRequest {
  record: Omit<ApprovedContent, 'override'>;
  refusals: OverridableReason[];
  resolve: (grant: OverrideGrant | null) => void;
}

let pendingRequest: OverrideRequest | null = null;

export function getPendingRequest(): OverrideRequest | null {
  return pendingRequest;
}

/** Opens the sheet. Resolves to null if it is dismissed, or if a double tap already opened it. */
export async function requestOverride(
  subject: Omit<OverrideRequest, 'resolve'>
): Promise<OverrideGrant | null> {
  if (pendingRequest) return null;
  return new Promise((resolve) => {
    pendingRequest = { ...subject, resolve };
    Keyboard.dismiss();
    router.navigate('/override');
  });
}

export function cancelRequest(request: OverrideRequest): void {
  if (pendingRequest === request) pendingRequest = null;
  request.resolve(null);
}

/** Has no effect once the request is cancelled, which may happen while a PIN is being checked. */
export function grantRequest(request: OverrideRequest, grant: OverrideGrant): void {
  if (pendingRequest !== request) return;
  pendingRequest = null;
  closeSheet();
  request.resolve(grant);
}
