// What the sync capsule and the queue screen show.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import { isOpen } from '@loafbook/core/review/entries';
import type { Rejection } from '@loafbook/core/review/tables';
import { createStore } from 'zustand';

import { INITIAL_SYNC_STATE, type SyncState } from '@/sync/syncEngine';

import { selectMember, useBooks } from './books';
import { useGatedStore } from './updateGate';

/** A copy of the current engine's state, which the session keeps up to date. */
export const syncStore = createStore(() => INITIAL_SYNC_STATE);

export interface SyncStatus {
  isOnline: boolean;
  pendingCount: number;
  /** The length of `useFailedRecords`, plus `quarantinedCount`. */
  failedCount: number;
  /** Records that are kept on the device but can never be sent, such as damaged ones. */
  quarantinedCount: number;
  /** True while pulled changes cannot be saved, which usually means that the device is full. */
  isStorageFailing: boolean;
  /** Positive when the device's clock is behind the server's, and 0 while it is right. */
  clockOffsetMs: number;
  /** Null unless the server was restored from a backup and still lacks records of this device. */
  recoveryStatus: Exclude<SyncState['recoveryStatus'], 'checking'>;
}

function selectOwnRejections(books: Books): Rejection[] {
  const rejections = books.findRows('rejection', 'userId', selectMember(books).userId);
  return sortBy(
    rejections.filter((rejection) => isOpen(rejection) && !rejection.dismissedByAuthor),
    (rejection) => rejection.createdAt
  );
}

function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useGatedStore(syncStore.subscribe, () => selector(syncStore.getState()));
}

/** False without a network, and also while the server is unreachable. */
export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** Lists the member's unacknowledged records, oldest first. */
export function usePendingRecords(): readonly RecordEnvelope[] {
  return useSyncState((state) => state.pendingRecords);
}

/** Calls `listener` whenever the last pending record is acknowledged. Returns the unsubscriber. */
export function subscribeToEmptyQueue(listener: () => void): () => void {
  return syncStore.subscribe((state, previousState) => {
    if (state.pendingRecords.length === 0 && previousState.pendingRecords.length > 0) listener();
  });
}

/** Lists the member's rejected records that are neither settled nor cleared, oldest first. */
export function useFailedRecords(): Rejection[] {
  return useBooks(selectOwnRejections);
}

export function useSyncStatus(): SyncStatus {
  const quarantinedCount = useSyncState((state) => state.quarantinedCount);
  return {
    isOnline: useIsOnline(),
    pendingCount: usePendingRecords().length,
    failedCount: useFailedRecords().length + quarantinedCount,
    quarantinedCount,
    isStorageFailing: useSyncState((state) => state.failure === 'storage_failed'),
    clockOffsetMs: useSyncState((state) => state.clockOffsetMs),
    recoveryStatus: useSyncState(({ recoveryStatus }) =>
      recoveryStatus === 'checking' ? null : recoveryStatus
    ),
  };
}
