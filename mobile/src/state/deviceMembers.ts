// The members of the open bakery who are signed in on this device.
import { i18next } from '@/i18n';

import { verifyPin, type PinResult } from './session';
import { sessionStore } from './sessionStore';
import { getWorkspace } from './workspace';

export interface DeviceMember {
  accountId: string;
  memberId: string;
  name: string;
  hasPin: boolean;
}

export function listDeviceMembers(): DeviceMember[] {
  const { bakeryId } = getWorkspace().identity;
  return sessionStore.getState().people.flatMap(({ accountId, name, hasPin, memberships }) => {
    const membership = memberships.find((other) => other.bakeryId === bakeryId);
    return membership ? [{ accountId, memberId: membership.memberId, name, hasPin }] : [];
  });
}

/** Works offline, and shares the lock screen's attempt limit. Success gives the member's token. */
export async function verifyDevicePin(memberId: string, pin: string): Promise<PinResult> {
  const member = listDeviceMembers().find((other) => other.memberId === memberId);
  if (member?.hasPin) return verifyPin(member.accountId, pin);
  return { ok: false, remainingAttempts: 0, message: i18next.t('lock.noPin') };
}
