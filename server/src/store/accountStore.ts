import type { Instant } from '@loafbook/core/calendar';
import type { OpenInvite, SyncTime } from '@loafbook/core/team/accounts';
import type { Bakery, Member } from '@loafbook/core/team/tables';

import type { BakeryHead } from './changeLog';

export interface Account {
  userId: string;
  email: string;
}

/** A member and the state of their bakery, read at one instant. */
export interface MemberContext {
  member: Member;
  bakery: Bakery;
  head: BakeryHead;
}

export interface Session extends Account {
  expiresAt: Instant;
  /** True after a sign-out that left records to send, or a PIN change on another device. */
  isPushOnly: boolean;
  /** Includes deactivated members. */
  memberContexts: MemberContext[];
}

export interface SignInCode {
  email: string;
  codeHash: string;
  expiresAt: Instant;
  attemptCount: number;
}

export interface Invite extends OpenInvite {
  bakeryId: string;
  codeHash: string;
}

/** Each method is atomic. */
export interface AccountStore {
  /**
   * Increments the counter and returns its value. A counter that is missing or expired at `now`
   * restarts at 1 and lasts until `expiresAt`.
   */
  incrementCounter(key: string, now: Instant, expiresAt: Instant): Promise<number>;
  /** Reverses one increment. A missing counter stays missing. */
  decrementCounter(key: string): Promise<void>;

  /** Replaces any earlier code for the same email. */
  saveSignInCode(code: SignInCode): Promise<void>;
  /** Increments the code's `attemptCount` and returns the result. */
  countSignInAttempt(email: string): Promise<SignInCode | undefined>;
  /** Returns whether this call deleted the code. */
  deleteSignInCode(email: string, codeHash: string): Promise<boolean>;

  findOrCreateAccount(email: string): Promise<Account>;

  insertSession(tokenHash: string, userId: string, expiresAt: Instant): Promise<void>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  extendSession(tokenHash: string, expiresAt: Instant): Promise<void>;
  /** Sets `isPushOnly`. Does nothing if the session does not exist. */
  restrictSession(tokenHash: string): Promise<void>;
  /** Records that the session's device unlocks with the account's PIN. */
  markPinSession(tokenHash: string): Promise<void>;
  /** Sets `isPushOnly` on every marked session of `userId` except `keptTokenHash`. */
  restrictPinSessions(userId: string, keptTokenHash: string): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Replaces the member's earlier time. */
  saveSyncTime(bakeryId: string, syncTime: SyncTime): Promise<void>;
  listSyncTimes(bakeryId: string): Promise<SyncTime[]>;

  insertInvite(invite: Invite): Promise<void>;
  /** Includes expired invites, in no particular order. */
  listInvites(bakeryId: string): Promise<Invite[]>;
  findInvite(codeHash: string): Promise<Invite | undefined>;
}
