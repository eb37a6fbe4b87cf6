// Runs the sync engine of the member on screen, and publishes its state to the stores.
import type { Books } from '@loafbook/core/books/books';

import type { SyncIdentity } from '@/sync/environment';
import { openPhotoValues } from '@/sync/memberStorage';
import { PhotoCache } from '@/sync/photoCache';
import { openStoredValues } from '@/sync/storedValues';
import { startSyncEngine, type SyncState } from '@/sync/syncEngine';

import type { Account } from './accountStorage';
import type { AccessListener } from './backgroundSync';
import { getFailureMessage } from './failureMessages';
import { PersistedValues } from './persistedValues';
import type { SessionServices } from './sessionServices';
import { sessionStore } from './sessionStore';
import { syncStore } from './syncStatus';
import { saveSyncTime } from './syncTime';
import { workspaceStore } from './workspace';

export interface ActiveMember {
  memberId: string;
  retryNow(): void;
  stop(): Promise<void>;
}

export interface MemberListener extends AccessListener {
  onBooksChanged(accountId: string, books: Books): void;
}

export async function startActiveMember(
  services: SessionServices,
  account: Account,
  identity: SyncIdentity,
  listener: MemberListener
): Promise<ActiveMember> {
  const { bakeryId, memberId } = identity;
  const [storedValues, photoValues] = await Promise.all([
    openStoredValues(services, `values-${memberId}`),
    openPhotoValues(services, memberId),
  ]);
  const memberValues = await PersistedValues.load(storedValues, services.reportError);
  const api = services.createApi({ token: account.token, bakeryId });
  const engine = await startSyncEngine(services, identity, api);
  const photoCache = new PhotoCache(services, photoValues, engine);

  function publishState(state: SyncState, previous?: SyncState): void {
    const { view, failure } = state;
    syncStore.setState(state);
    if (state.isOnline && state.isCaughtUp && !failure)
      saveSyncTime(memberValues, engine.clock.getTime());
    if (!view) {
      sessionStore.setState({
        status: 'firstSync',
        firstSyncRowCount: state.snapshotRowCount,
        firstSyncError: failure && getFailureMessage(failure),
      });
    } else if (view !== previous?.view) {
      workspaceStore.setState({ identity, engine, memberValues, photoCache, ...view }, true);
      if (!previous?.view) sessionStore.setState({ status: 'ready' });
      listener.onBooksChanged(account.id, view.books);
    }
    if (failure === previous?.failure) return;
    if (failure === 'invalid_token') listener.onTokenInvalid(account.id);
    if (failure === 'token_restricted') listener.onTokenRestricted(account.id);
    if (failure === 'not_a_member') listener.onMembershipEnded(account.id, memberId);
  }
  const unsubscribe = engine.subscribe(publishState);
  publishState(engine.getState());

  return {
    memberId,
    retryNow: engine.retryNow,
    async stop() {
      unsubscribe();
      await Promise.all([engine.stop(), photoCache.stop()]);
      syncStore.setState({ pendingRecords: [] });
    },
  };
}
