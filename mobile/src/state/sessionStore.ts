import type { Membership } from '@loafbook/core/team/accounts';
import { createStore } from 'zustand';

export type SessionStatus =
  | 'starting'
  | 'signedOut'
  /** Signed in, with no bakery or with several to choose from. */
  | 'needsBakery'
  /** Signed in on a shared device, or after forgetting a PIN, and yet to choose one. */
  | 'needsPin'
  | 'firstSync'
  | 'ready'
  | 'otherTabActive'
  /** The device's storage could not be opened or read. */
  | 'storageFailed';

/** Someone who is signed in on this device. */
export interface Person {
  accountId: string;
  userId: string;
  email: string;
  name: string;
  memberships: Membership[];
  /** The membership that opens for this person. */
  membership: Membership | undefined;
  hasPin: boolean;
}

export interface SessionState {
  status: SessionStatus;
  /** The lock screen covers whatever `status` shows. */
  isLocked: boolean;
  people: Person[];
  activePerson: Person | null;
  /** The queues on this device other than the active member's, by member id. */
  backgroundQueues: Record<string, { userId: string; recordCount: number }>;
  /** Explains a change to "signedOut" or "needsBakery" that the user did not ask for. */
  notice: string | null;
  /** During "firstSync": how many rows have arrived. The total is unknown. */
  firstSyncRowCount: number;
  /** During "firstSync": why the latest attempt failed. Retries are automatic. */
  firstSyncError: string | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: 'starting',
  isLocked: false,
  people: [],
  activePerson: null,
  backgroundQueues: {},
  notice: null,
  firstSyncRowCount: 0,
  firstSyncError: null,
}));
