import { ApiError, type SyncTransport } from './api';
import type { SyncEnvironment, SyncIdentity } from './environment';
import { startSyncEngine, type FailureCode, type SyncEngine } from './syncEngine';

/** Resolves to the first failure, or to null once nothing is left to sync or `signal` aborts. */
function waitForOutcome(engine: SyncEngine, signal: AbortSignal): Promise<FailureCode | null> {
  return new Promise((resolve) => {
    function checkState(): void {
      const { failure, isCaughtUp, pendingRecords, recoveryStatus } = engine.getState();
      const isComplete = isCaughtUp && pendingRecords.length === 0 && !recoveryStatus;
      if (failure || isComplete || signal.aborted) resolve(failure);
    }
    engine.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    checkState();
  });
}

/** Runs a member's engine until their queue is acknowledged and their cache is up to date. */
export async function syncOnce(
  environment: SyncEnvironment,
  identity: SyncIdentity,
  transport: SyncTransport,
  signal: AbortSignal
): Promise<void> {
  const engine = await startSyncEngine(environment, identity, transport);
  const failure = await waitForOutcome(engine, signal);
  await engine.stop();
  if (!failure) return;
  const message = `Sync of member ${identity.memberId} failed with ${failure}`;
  throw failure === 'storage_failed' ? new Error(message) : new ApiError(failure, message);
}
