// Syncs one member's replica with the server. Instances share nothing, so a device may run several.
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, type ApiFailureCode, type SyncTransport } from './api';
import type { SyncEnvironment, SyncIdentity } from './environment';
import { Puller } from './puller';
import { Replica, type ReplicaState } from './replica';
import { RetryLoop } from './retryLoop';
import { Sender, type RecoveryStatus } from './sender';
import type { ServerClock } from './serverClock';
import type { SubmitOutcome } from './submission';

export type FailureCode = ApiFailureCode | 'storage_failed';

export interface SyncState extends ReplicaState {
  /** False from a failed request or a lost network until the next successful request. */
  isOnline: boolean;
  /** Whether the latest saved page was the last one that the server had. */
  isCaughtUp: boolean;
  /** Why the latest push or pull failed. Null once a later pull has succeeded. */
  failure: FailureCode | null;
  /** How many rows of the latest snapshot have arrived. */
  snapshotRowCount: number;
  recoveryStatus: RecoveryStatus;
}

export const INITIAL_SYNC_STATE: SyncState = {
  view: null,
  pendingRecords: [],
  quarantinedCount: 0,
  clockOffsetMs: 0,
  isOnline: true,
  isCaughtUp: false,
  failure: null,
  snapshotRowCount: 0,
  recoveryStatus: null,
};

export interface SubmitOptions extends Pick<RecordEnvelope, 'override' | 'approval'> {
  /** Create it with the form or cart. Submitting it twice with the same data saves one record. */
  id?: string;
  /** Entries from the server's history that the record refers to. They are not stored or sent. */
  history?: ReferencedEntries;
}

export interface SyncEngine<Transport = SyncTransport> extends Pick<
  StoreApi<SyncState>,
  'getState' | 'subscribe'
> {
  /** The member's connection to the server, which requests outside sync share. */
  readonly transport: Transport;
  /** Checks and durably queues a record, without waiting for the network. Requires a `view`. */
  submitRecord<Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
    options?: SubmitOptions
  ): Promise<SubmitOutcome>;
  /** Whether the record is queued or was recently acknowledged. */
  isRecordSaved(recordId: string): boolean;
  clock: Pick<ServerClock, 'getTime' | 'correctTime'>;
  retryNow(): void;
  /** Resolves once the engine can no longer write to storage. */
  stop(): Promise<void>;
}

/** Storage is the only I/O besides the API, so it accounts for every other error. */
export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'storage_failed';
}

/** Loads the member's queue and cache, then syncs in the background until stopped. */
export async function startSyncEngine<Transport extends SyncTransport>(
  environment: SyncEnvironment,
  identity: SyncIdentity,
  transport: Transport
): Promise<SyncEngine<Transport>> {
  const { getState, setState, subscribe } = createStore(() => INITIAL_SYNC_STATE);
  const replica = await Replica.open(environment, identity, setState);

  function handleResponse<Response>(response: Response): Response {
    if (!getState().isOnline) {
      setState({ isOnline: true });
      for (const loop of loops) loop.skipBackoff();
    }
    return response;
  }

  function handleError(error: unknown): void {
    const failure = getFailureCode(error);
    if (failure === 'storage_failed') environment.reportError(error);
    const isServerUsable = failure === 'storage_failed' || failure === 'atomic_push_refused';
    setState(isServerUsable ? { failure } : { failure, isOnline: false });
    // While offline, each retry checks whether the device's clock has been set.
    void replica.updateClock();
  }

  function publishRecoveryStatus(): void {
    const recoveryStatus = sender.getRecoveryStatus();
    if (recoveryStatus !== getState().recoveryStatus) setState({ recoveryStatus });
  }

  function retryNow(): void {
    for (const loop of loops) loop.restartTask();
  }

  const observedTransport: SyncTransport = {
    pushRecords: (request, signal) => transport.pushRecords(request, signal).then(handleResponse),
    async pullChanges(query, signal) {
      const startedAt = environment.getTime();
      const response = await transport.pullChanges(query, signal);
      if (response.serverTime) {
        const serverTime = Date.parse(response.serverTime);
        await replica.updateClock({ startedAt, finishedAt: environment.getTime(), serverTime });
      }
      return handleResponse(response);
    },
  };
  const sender = new Sender(replica, observedTransport, environment.getTime);
  const sendLoop = new RetryLoop(
    environment,
    { runAttempt: (signal) => sender.runAttempt(signal).finally(publishRecoveryStatus) },
    handleError
  );
  const puller = new Puller(replica, observedTransport, {
    onPageSaved: (isCaughtUp) => setState({ isCaughtUp, failure: null }),
    onSnapshotProgress: (snapshotRowCount) => setState({ snapshotRowCount, failure: null }),
    onSnapshotSaved() {
      // A server restored from a backup may have lost records that it had accepted.
      sender.requestCheck();
      setState({ isCaughtUp: true, recoveryStatus: sender.getRecoveryStatus() });
      sendLoop.requestRun();
    },
  });
  const loops = [sendLoop, new RetryLoop(environment, puller, handleError)];

  const unsubscribeFromConnectivity = environment.connectivity.subscribe((isConnected) => {
    if (!isConnected) setState({ isOnline: false });
    // A request also follows a lost network, because the hint may be wrong.
    retryNow();
  });
  publishRecoveryStatus();
  for (const loop of loops) loop.requestRun();

  return {
    transport,
    getState,
    subscribe,
    async submitRecord(type, data, { id = environment.createId(), ...options } = {}) {
      const offline = !getState().isOnline;
      const outcome = await replica.submitRecord({ ...options, id, type, data, offline });
      sendLoop.requestRun();
      return outcome;
    },
    isRecordSaved: (recordId) => replica.isRecordSaved(recordId),
    clock: replica.clock,
    retryNow,
    stop() {
      unsubscribeFromConnectivity();
      for (const loop of loops) loop.stop();
      return replica.close();
    },
  };
}
