// Runs the session's transitions one at a time, and background sync between them, so that a
// member's storage never has two users.
import { Mutex } from 'async-mutex';

import type { TabLock } from '@/device/tabLock.types';
import type { Api, Credentials } from '@/sync/api';
import { openStoredValues } from '@/sync/storedValues';

import { AccountStorage, type Account } from './accountStorage';
import type { MemberListener } from './activeMember';
import { BackgroundSync } from './backgroundSync';
import { DeviceSession } from './deviceSession';
import { restorePreferences } from './preferences';
import { findProfileChanges } from './profileChanges';
import type { SessionServices } from './sessionServices';
import { sessionStore } from './sessionStore';

export class SessionController {
  private readonly mutex = new Mutex();
  private readonly backgroundSync: BackgroundSync;
  private session: DeviceSession | undefined;
  private tabLock: TabLock | undefined;
  private isTabActive = false;
  /** True from a successful restore until the tab lock is lost or storage fails. */
  private isRestored = false;

  private readonly listener: MemberListener = {
    onTokenInvalid: (accountId) => {
      void this.runTransition((session) => session.removeAccount(accountId));
    },
    onTokenRestricted: (accountId) => {
      void this.runTransition((session) => session.signOutAfterPinChange(accountId));
    },
    onMembershipEnded: (accountId, memberId) => {
      void this.runTransition((session) => session.leaveBakery(accountId, memberId));
    },
    onBooksChanged: (accountId, books) => {
      // The copies only label the lock screen, so a failed write must not interrupt the session.
      this.mutex
        .runExclusive(async () => {
          const account = this.session?.storage.findSignedInAccount(accountId);
          const changes = this.isRestored && account && findProfileChanges(account, books);
          if (!changes) return;
          await this.session?.storage.updateProfile(accountId, changes);
          this.session?.publishPeople();
        })
        .catch(this.services.reportError);
    },
  };

  constructor(private readonly services: SessionServices) {
    this.backgroundSync = new BackgroundSync(services, this.listener);
  }

  restoreSession(): Promise<void> {
    return this.runExclusive(async (session) => {
      if (!this.tabLock) {
        this.tabLock = this.services.requestTabLock((isHeld) => {
          this.isTabActive = isHeld;
          return this.restoreSession();
        });
      } else if (this.isTabActive) {
        await session.restore();
        this.isRestored = true;
      } else {
        await this.suspendSession('otherTabActive');
      }
    });
  }

  /** Resolves to undefined if another tab is active or storage fails. The status then says so. */
  runTransition<Result>(
    transition: (session: DeviceSession) => Promise<Result>
  ): Promise<Result | undefined> {
    return this.runExclusive(async (session) =>
      this.isRestored ? transition(session) : undefined
    );
  }

  retryFailedTasks(): void {
    if (sessionStore.getState().status === 'storageFailed') void this.restoreSession();
    this.session?.activeMember?.retryNow();
    this.backgroundSync.retryNow();
  }

  takeOverTab(): void {
    this.tabLock?.takeOver();
  }

  getActiveAccount(): Account {
    const account = this.session?.storage.findActiveAccount();
    if (!account) throw new Error('This action requires a signed-in account');
    return account;
  }

  createApi(credentials: Credentials): Api {
    return this.services.createApi(credentials);
  }

  private runExclusive<Result>(
    task: (session: DeviceSession) => Promise<Result>
  ): Promise<Result | undefined> {
    return this.mutex.runExclusive(async () => {
      await this.backgroundSync.pause();
      try {
        const session = (this.session ??= await this.openSession());
        const result = await task(session);
        session.publishPeople();
        if (this.isRestored) {
          this.backgroundSync.resume(session.storage, session.activeMember?.memberId);
        }
        return result;
      } catch (error) {
        this.services.reportError(error);
        await this.suspendSession('storageFailed');
        return undefined;
      }
    });
  }

  private async openSession(): Promise<DeviceSession> {
    const values = await openStoredValues(this.services, 'device');
    const [storage] = await Promise.all([
      AccountStorage.open(values, this.services),
      restorePreferences(values, this.services.reportError),
    ]);
    return new DeviceSession(this.services, storage, this.listener);
  }

  /** Neither status shows any books, and restoring locks again, so the lock screen is lifted. */
  private async suspendSession(status: 'otherTabActive' | 'storageFailed'): Promise<void> {
    this.isRestored = false;
    this.backgroundSync.stop();
    await this.session?.stopActiveMember();
    sessionStore.setState({ status, isLocked: false });
  }
}
