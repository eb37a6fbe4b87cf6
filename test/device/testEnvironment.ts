// A sync environment with in-memory storage, manual connectivity hints and short backoff delays.
import { randomUUID } from 'node:crypto';

import type { SyncEnvironment } from '@/sync/environment';

import { InjectedWriteError, MemoryStorage } from '../support/memoryStorage';
import { getTestTime } from '../support/testClock';

const BACKOFF_DELAY_MS = 10;

export class TestEnvironment implements SyncEnvironment {
  readonly storage = new MemoryStorage();
  clockOffsetMs = 0;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  readonly openStorage = this.storage.openStorage;
  readonly createId = randomUUID;
  readonly getTime = () => getTestTime() + this.clockOffsetMs;
  readonly getRandom = () => 0;

  readonly connectivity: SyncEnvironment['connectivity'] = {
    subscribe: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  startTimer: SyncEnvironment['startTimer'] = (callback) => {
    const timer = setTimeout(callback, BACKOFF_DELAY_MS);
    return () => clearTimeout(timer);
  };

  /** Rethrows, so that an unexpected error fails the test. */
  readonly reportError = (error: unknown) => {
    if (!(error instanceof InjectedWriteError)) throw error;
  };

  emitConnectivity(isConnected: boolean) {
    for (const listener of this.listeners) listener(isConnected);
  }
}
