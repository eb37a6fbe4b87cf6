// Moves the session between statuses, and starts and stops the member's sync engine.
import type { Membership } from '@loafbook/core/team/accounts';
import { Mutex } from 'async-mutex';

import type { TabLock } from '@/device/tabLock.types';
import type { Api } from '@/sync/api';
import { openStoredValues } from '@/sync/storedValues';
import { startSyncEngine, type SyncEngine, type SyncState } from '@/sync/syncEngine';

import { AccountStorage, type Account } from './accountStorage';
import { getFailureMessage } from './failureMessages';
import { PersistedValues } from './persistedValues';
import { restorePreferences } from './preferences';
import type { SessionServices } from './sessionServices';
import { sessionStore, type SessionStatus } from './sessionStore';
import { syncStore } from './syncStatus';
import { workspaceStore } from './workspace';

export class SessionController {
  /** Transitions run one at a time, so two engines never share a member's storage. */
  private readonly mutex = new Mutex();
  private storage: AccountStorage | undefined;
  private tabLock: TabLock | undefined;
  private isTabActive = false;
  private account: Account | null = null;
  private running: { engine: SyncEngine; unsubscribe: () => void } | undefined;

  constructor(private readonly services: SessionServices) {}

  /** Restores the session from storage alone, so that it works without a network. */
  restoreSession(): Promise<void> {
    return this.runTransition(async (storage) => {
      if (!this.tabLock) {
        this.tabLock = this.services.requestTabLock((isHeld) => {
          this.isTabActive = isHeld;
          void this.restoreSession();
        });
        return;
      }
      await this.openAccount(this.isTabActive ? await storage.loadAccount() : null);
    });
  }

  retry(): void {
    if (sessionStore.getState().status === 'storageFailed') void this.restoreSession();
    else this.running?.engine.retryNow();
  }

  takeOverTab(): void {
    this.tabLock?.takeOver();
  }

  getAccount(): Account {
    if (!this.account) throw new Error('This action requires a signed-in account');
    return this.account;
  }

  createApi(): Api {
    return this.services.createApi({ token: this.account?.token });
  }

  /** Saves `account` and opens the bakery that it names. */
  switchAccount(account: Account): Promise<void> {
    return this.runTransition(async (storage) => {
      await storage.saveAccount(account);
      await this.openAccount(account);
    });
  }

  /** Keeps the cache as well as the queue, because the same member is likely to return. */
  expireSession(): Promise<void> {
    return this.runTransition(async (storage) => {
      if (this.account) await storage.removeAccount(this.account);
      await this.openAccount(null, getFailureMessage('invalid_token'));
    });
  }

  signOut(): Promise<void> {
    return this.runTransition(async (storage) => {
      if (!this.account) return;
      const engine = this.running?.engine;
      const api = this.createApi();
      await storage.removeAccount(this.account);
      await this.openAccount(null);
      // Sign-out must work offline. The token is then gone from the device and expires by itself.
      api.revokeToken().catch(() => {});
      await engine?.clearCache();
    });
  }

  private runTransition(transition: (storage: AccountStorage) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await transition(await this.getStorage());
      } catch (error) {
        this.services.reportError(error);
        await this.stopEngine();
        this.setStatus('storageFailed');
      }
    });
  }

  private async getStorage(): Promise<AccountStorage> {
    if (this.storage) return this.storage;
    const values = await openStoredValues(this.services, 'device');
    await restorePreferences(values, this.services.reportError);
    this.storage = await AccountStorage.load(values, this.services);
    return this.storage;
  }

  private async openAccount(account: Account | null, notice: string | null = null): Promise<void> {
    await this.stopEngine();
    this.account = account;
    const membership = account?.memberships.find(({ bakeryId }) => bakeryId === account.bakeryId);
    if (!this.isTabActive) this.setStatus('otherTabActive');
    else if (!account) this.setStatus('signedOut', notice);
    else if (!membership) this.setStatus('needsBakery', notice);
    else await this.startEngine(account, membership);
  }

  private async startEngine(account: Account, { bakeryId, memberId }: Membership): Promise<void> {
    const { services } = this;
    // Unmounts the screens of the previous bakery, whose state refers to its rows.
    if (sessionStore.getState().status === 'ready') this.setStatus('starting');
    const { deviceId } = await this.getStorage();
    const identity = { bakeryId, memberId, deviceId };
    const storedValues = await openStoredValues(services, `values-${memberId}`);
    const memberValues = await PersistedValues.load(storedValues, services.reportError);
    const api = services.createApi({ token: account.token, bakeryId });
    const engine = await startSyncEngine(services, identity, api);

    const publishState = (state: SyncState, previous?: SyncState): void => {
      syncStore.setState(state);
      if (!state.view) {
        this.setFirstSyncStatus(state);
      } else if (state.view !== previous?.view) {
        workspaceStore.setState({ identity, engine, memberValues, ...state.view }, true);
        if (!previous?.view) this.setStatus('ready');
      }
      if (state.failure === previous?.failure) return;
      if (state.failure === 'invalid_token') void this.expireSession();
      if (state.failure === 'not_a_member') void this.leaveBakery(bakeryId);
    };
    this.running = { engine, unsubscribe: engine.subscribe(publishState) };
    publishState(engine.getState());
  }

  private async stopEngine(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    await running?.engine.stop();
    running?.unsubscribe();
  }

  private leaveBakery(bakeryId: string): Promise<void> {
    return this.runTransition(async (storage) => {
      if (this.account?.bakeryId !== bakeryId) return;
      const memberships = this.account.memberships.filter((other) => other.bakeryId !== bakeryId);
      const account = { ...this.account, memberships, bakeryId: null };
      const engine = this.running?.engine;
      await storage.saveAccount(account);
      await this.openAccount(account, getFailureMessage('not_a_member'));
      await engine?.clearCache();
    });
  }

  private setFirstSyncStatus({ snapshotRowCount, failure }: SyncState): void {
    this.setStatus('firstSync');
    sessionStore.setState({
      firstSyncRowCount: snapshotRowCount,
      firstSyncError: failure && getFailureMessage(failure),
    });
  }

  private setStatus(status: SessionStatus, notice: string | null = null): void {
    const { email = null, memberships = [] } = this.account ?? {};
    sessionStore.setState({ status, notice, email, memberships });
  }
}
