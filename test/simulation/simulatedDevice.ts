// One member's device. It runs the app's real sync engine, and starts a new one after each kill.
import { requireRow } from '@loafbook/core/books/books';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import type { SyncEnvironment, SyncIdentity } from '@/sync/environment';
import { startSyncEngine, type SubmitOptions, type SyncEngine } from '@/sync/syncEngine';

import { InjectedWriteError } from '../support/memoryStorage';
import type { Runtime } from './runtime';
import type { SimulatedNetwork } from './simulatedNetwork';
import { SimulatedStorage } from './simulatedStorage';

export interface Submission {
  id: string;
  type: RecordType;
  data: unknown;
  /** What the device reported. It stays `unknown` if the process was killed first. */
  outcome: 'saved' | 'refused' | 'unknown';
}

export class SimulatedDevice {
  readonly storage: SimulatedStorage;
  readonly submissions: Submission[] = [];
  clockOffsetMs = 0;
  /** Undefined while the process starts. */
  engine: SyncEngine | undefined;
  private process = new AbortController();
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();

  constructor(
    private readonly runtime: Runtime,
    readonly identity: SyncIdentity,
    readonly network: SimulatedNetwork
  ) {
    this.storage = new SimulatedStorage(runtime, () => this.restartProcess());
  }

  /** The books on screen and the member in them. Undefined until there is a snapshot. */
  getView() {
    const books = this.engine?.getState().view?.books;
    return books && { books, member: requireRow(books, 'member', this.identity.memberId) };
  }

  restartProcess() {
    this.process.abort();
    void this.engine?.stop();
    this.engine = undefined;
    this.process = new AbortController();
    const { signal } = this.process;
    this.startEngine(signal).catch(this.runtime.reportError);
  }

  emitConnectivity() {
    for (const listener of this.connectivityListeners) listener(this.network.isConnected);
  }

  submitRecord<Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
    options?: SubmitOptions
  ) {
    const id = options?.id ?? this.runtime.createId();
    const submission: Submission = { id, type, data, outcome: 'unknown' };
    this.submissions.push(submission);
    this.engine?.submitRecord(type, data, { ...options, id }).then(({ ok }) => {
      submission.outcome = ok ? 'saved' : 'refused';
      if (ok && this.clockOffsetMs !== 0) this.runtime.countEvent('skewedClock');
      if (ok && !this.network.isConnected) this.runtime.countEvent('outage');
    }, this.runtime.reportError);
  }

  private async startEngine(killSignal: AbortSignal) {
    await this.runtime.scheduler.sleep(this.runtime.pickInteger(1, 2000));
    if (killSignal.aborted) return;
    const environment = this.createEnvironment(killSignal);
    this.engine = await startSyncEngine(environment, this.identity, this.network);
  }

  private createEnvironment(killSignal: AbortSignal): SyncEnvironment {
    const { runtime, connectivityListeners } = this;
    return {
      openStorage: this.storage.attachProcess(killSignal),
      connectivity: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          return () => connectivityListeners.delete(listener);
        },
      },
      createId: runtime.createId,
      getTime: () => runtime.scheduler.now() + this.clockOffsetMs,
      getRandom: () => runtime.pickInteger(0, 999) / 1000,
      startTimer: runtime.scheduler.startTimer,
      reportError(error) {
        if (!(error instanceof InjectedWriteError)) runtime.reportError(error);
      },
    };
  }
}
