import type { Connectivity } from '../device/connectivity.types';
import type { OpenStorage } from '../device/storage.types';

/** Every source of I/O, time and randomness that sync uses, so a simulation can supply its own. */
export interface SyncEnvironment {
  openStorage: OpenStorage;
  connectivity: Connectivity;
  createId: () => string;
  /** Epoch milliseconds by the device's clock. */
  getTime: () => number;
  /** A number in [0, 1). */
  getRandom: () => number;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
  /** Receives unexpected errors. Network failures and refusals are expected. */
  reportError: (error: unknown) => void;
}

/** Whose records a sync engine makes, and on which device. */
export interface SyncIdentity {
  bakeryId: string;
  memberId: string;
  deviceId: string;
}
