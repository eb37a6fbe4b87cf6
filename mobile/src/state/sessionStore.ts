import type { Membership } from '@loafbook/core/team/accounts';
import { createStore } from 'zustand';

export type SessionStatus =
  | 'starting'
  | 'signedOut'
  /** Signed in, with no bakery or with several to choose from. */
  | 'needsBakery'
  | 'firstSync'
  | 'ready'
  | 'otherTabActive'
  /** The device's storage could not be opened or read. */
  | 'storageFailed';

export interface SessionState {
  status: SessionStatus;
  email: string | null;
  memberships: Membership[];
  /** Explains a change to "signedOut" or "needsBakery" that the user did not ask for. */
  notice: string | null;
  /** During "firstSync": how many rows have arrived. The total is unknown. */
  firstSyncRowCount: number;
  /** During "firstSync": why the latest attempt failed. Retries are automatic. */
  firstSyncError: string | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: 'starting',
  email: null,
  memberships: [],
  notice: null,
  firstSyncRowCount: 0,
  firstSyncError: null,
}));
