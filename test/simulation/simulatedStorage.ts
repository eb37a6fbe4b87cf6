// A device's storage. Writes take time, and any of them can fail or be the process's last.
import type { OpenStorage } from '@/device/storage.types';

import { MemoryStorage } from '../support/memoryStorage';
import type { Runtime } from './runtime';

const CRASH_AFTER_WRITE_PERCENT = 20;

/** A killed process runs no further code, not even its error handlers. */
function suspendForever() {
  return new Promise<never>(() => undefined);
}

export class SimulatedStorage {
  private readonly storage = new MemoryStorage();
  private isCrashScheduled = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly onCrash: () => void
  ) {}

  /** Returns the storage for one process, which can write until `killSignal` aborts. */
  attachProcess(killSignal: AbortSignal): OpenStorage {
    return async (namespace) => {
      const values = await this.storage.openStorage(namespace);
      return {
        ...values,
        setValue: (...args) => this.runWrite(killSignal, () => values.setValue(...args)),
        renameKey: (...args) => this.runWrite(killSignal, () => values.renameKey(...args)),
        removeValues: (keys) => this.runWrite(killSignal, () => values.removeValues(keys)),
      };
    };
  }

  crashWithinWrites(writeCount: number) {
    this.storage.failAfterWrites(writeCount);
    this.isCrashScheduled = true;
  }

  failAfterWrites(writeCount: number) {
    this.storage.failAfterWrites(writeCount);
  }

  clearFaults() {
    this.storage.allowWrites();
    this.isCrashScheduled = false;
  }

  clearNamespace(namespace: string) {
    this.storage.getNamespace(namespace).clear();
  }

  private async runWrite(killSignal: AbortSignal, write: () => Promise<void>) {
    const { runtime } = this;
    await runtime.scheduler.sleep(runtime.pickInteger(0, 100));
    if (killSignal.aborted) await suspendForever();
    try {
      await write();
    } catch (error) {
      runtime.countEvent(this.isCrashScheduled ? 'crashBeforeWrite' : 'fullStorage');
      if (this.isCrashScheduled) await this.crashProcess();
      throw error;
    }
    if (
      this.isCrashScheduled &&
      runtime.sampleFault('crashAfterWrite', CRASH_AFTER_WRITE_PERCENT)
    ) {
      await this.crashProcess();
    }
  }

  private crashProcess() {
    this.clearFaults();
    this.onCrash();
    return suspendForever();
  }
}
