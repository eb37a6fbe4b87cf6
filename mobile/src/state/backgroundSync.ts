// Syncs every member on this device except the one on screen, and completes sign-outs.
import { MINUTE_MS } from '@loafbook/core/calendar';
import { Mutex } from 'async-mutex';

import { ApiError } from '@/sync/api';
import { drainQueue } from '@/sync/drainQueue';
import { loadQueue } from '@/sync/memberStorage';
import { RetryLoop } from '@/sync/retryLoop';
import { getFailureCode } from '@/sync/syncEngine';
import { syncOnce } from '@/sync/syncOnce';

import type { Account, AccountStorage, StoredMember } from './accountStorage';
import type { SessionServices } from './sessionServices';
import { sessionStore } from './sessionStore';

/** Bounds how stale the prices and permissions are for a member who takes over during an outage. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface AccessListener {
  onTokenInvalid(accountId: string): void;
  onTokenRestricted(accountId: string): void;
  onMembershipEnded(accountId: string, memberId: string): void;
}

export class BackgroundSync {
  /** Held while a member's storage is open, so at most one extra cache is in memory. */
  private readonly storageMutex = new Mutex();
  /** Members synced in the current refresh interval. */
  private readonly syncedMemberIds = new Set<string>();
  private loops: RetryLoop[] = [];
  private unsubscribe: (() => void) | undefined;
  private cancelRefresh: (() => void) | undefined;

  constructor(
    private readonly services: SessionServices,
    private readonly listener: AccessListener
  ) {}

  /** Leaves the storage of `activeMemberId` to that member's own engine. */
  resume(storage: AccountStorage, activeMemberId: string | undefined): void {
    const members = storage.listMembers().filter(({ memberId }) => memberId !== activeMemberId);
    if (activeMemberId) this.syncedMemberIds.add(activeMemberId);
    sessionStore.setState({ backgroundQueues: {} });
    for (const member of members) {
      this.storageMutex
        .runExclusive(() => this.publishQueueLength(member))
        .catch(this.services.reportError);
    }

    const accounts = storage.listAccounts();
    this.loops = accounts.map((account) => {
      const isNewest = accounts.findLast(({ userId }) => userId === account.userId) === account;
      const ownMembers = members.filter(({ userId }) => isNewest && userId === account.userId);
      return new RetryLoop(
        this.services,
        { runAttempt: (signal) => this.syncAccount(storage, account, ownMembers, signal) },
        (error) => {
          if (!(error instanceof ApiError)) this.services.reportError(error);
          else if (error.code === 'invalid_token') this.listener.onTokenInvalid(account.id);
          else if (error.code === 'token_restricted') this.listener.onTokenRestricted(account.id);
        }
      );
    });
    this.unsubscribe ??= this.services.connectivity.subscribe(() => this.retryNow());
    if (!this.cancelRefresh) this.scheduleRefresh();
    for (const loop of this.loops) loop.requestRun();
  }

  /** Resolves once no member's storage is in use. It does not wait for the network. */
  pause(): Promise<void> {
    for (const loop of this.loops) loop.stop();
    this.loops = [];
    return this.storageMutex.runExclusive(() => {});
  }

  /** Releases the timer and the connectivity subscription of a paused instance. */
  stop(): void {
    this.unsubscribe?.();
    this.cancelRefresh?.();
    this.unsubscribe = undefined;
    this.cancelRefresh = undefined;
  }

  retryNow(): void {
    for (const loop of this.loops) loop.restartTask();
  }

  private scheduleRefresh(): void {
    this.cancelRefresh = this.services.startTimer(() => {
      this.syncedMemberIds.clear();
      for (const loop of this.loops) loop.requestRun();
      this.scheduleRefresh();
    }, REFRESH_INTERVAL_MS);
  }

  private async publishQueueLength({ memberId, userId }: StoredMember): Promise<void> {
    const recordCount = (await loadQueue(this.services, memberId)).listRecords().length;
    if (recordCount > 0) this.syncedMemberIds.delete(memberId);
    sessionStore.setState(({ backgroundQueues }) => ({
      backgroundQueues: { ...backgroundQueues, [memberId]: { userId, recordCount } },
    }));
  }

  private async syncAccount(
    storage: AccountStorage,
    account: Account,
    members: StoredMember[],
    signal: AbortSignal
  ): Promise<false> {
    // The queue lengths decide which members are due.
    await this.storageMutex.waitForUnlock();
    const dueMembers = members.filter(({ memberId }) => !this.syncedMemberIds.has(memberId));
    const api = this.services.createApi({ token: account.token });
    if (account.isSignedOut) await api.restrictToken();
    // This small request fails during an outage, before any cache is loaded.
    else if (dueMembers.length > 0) await api.listMemberships();

    await Promise.all(
      dueMembers.map((member) =>
        this.storageMutex.runExclusive(() => this.syncMember(storage, account, member, signal))
      )
    );
    if (account.isSignedOut && !signal.aborted) {
      await api.revokeToken();
      this.listener.onTokenInvalid(account.id);
    }
    return false;
  }

  private async syncMember(
    storage: AccountStorage,
    account: Account,
    member: StoredMember,
    signal: AbortSignal
  ): Promise<void> {
    if (signal.aborted) return;
    const { memberId, bakeryId } = member;
    const canPull = account.memberships.some((membership) => membership.memberId === memberId);
    const runSync = canPull ? syncOnce : drainQueue;
    const api = this.services.createApi({ token: account.token, bakeryId });
    try {
      await runSync(this.services, storage.getIdentity(member), api, signal);
    } catch (error) {
      if (canPull && getFailureCode(error) === 'not_a_member') {
        this.listener.onMembershipEnded(account.id, memberId);
      }
      throw error;
    }
    if (signal.aborted) return;
    this.syncedMemberIds.add(memberId);
    await this.publishQueueLength(member);
  }
}
