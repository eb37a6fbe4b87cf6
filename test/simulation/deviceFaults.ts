// The faults that a step can inject into one device.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loafbook/core/calendar';
import { deleteExpiredData, LOG_RETENTION_MS } from '@loafbook/server/cleanup';

import type { SimulatedBakery } from './simulatedBakery';
import type { SimulatedDevice } from './simulatedDevice';

type InjectFault = (device: SimulatedDevice, bakery: SimulatedBakery) => void;

/** Keeps a simulation within the lifetime of a session and the retention of movements. */
const MAX_SKIPPED_MS = 20 * DAY_MS;

const scheduleCrash: InjectFault = (device, { runtime }) => {
  device.storage.crashWithinWrites(runtime.pickInteger(0, 6));
};

const restartProcess: InjectFault = (device, { runtime }) => {
  runtime.countEvent('restart');
  device.restartProcess();
};

const fillStorage: InjectFault = ({ storage }, { runtime }) => {
  storage.failAfterWrites(runtime.pickInteger(0, 4));
  runtime.scheduler.startTimer(() => storage.clearFaults(), runtime.pickInteger(1000, 15_000));
};

const clearCache: InjectFault = (device, { runtime }) => {
  runtime.countEvent('clearedCache');
  device.restartProcess();
  device.storage.clearNamespace(`cache-${device.identity.memberId}`);
};

const skewClock: InjectFault = (device, { runtime }) => {
  const maxOffsetMs = runtime.random.pickone([MINUTE_MS, HOUR_MS, DAY_MS, 3650 * DAY_MS]);
  device.clockOffsetMs = runtime.pickInteger(-maxOffsetMs, maxOffsetMs);
};

const startOutage: InjectFault = (device, { runtime }) => {
  function setConnected(isConnected: boolean) {
    device.network.isConnected = isConnected;
    // The operating system does not notice every change.
    if (runtime.pickBoolean(70)) device.emitConnectivity();
  }
  setConnected(false);
  runtime.scheduler.startTimer(() => setConnected(true), runtime.pickInteger(2000, 40_000));
};

const startLongOutage: InjectFault = (device, bakery) => {
  const { runtime, server } = bakery;
  startOutage(device, bakery);
  const durationMs = runtime.random.pickone([3 * HOUR_MS, DAY_MS, LOG_RETENTION_MS + DAY_MS]);
  function skipTime() {
    if (device.network.isConnected || runtime.scheduler.skippedMs + durationMs > MAX_SKIPPED_MS)
      return;
    runtime.countEvent('longOutage');
    runtime.scheduler.skipTime(durationMs);
    deleteExpiredData(server.services).catch(runtime.reportError);
  }
  runtime.scheduler.startTimer(skipTime, runtime.pickInteger(0, 15_000));
};

export const DEVICE_FAULTS = [
  { weight: 5, injectFault: scheduleCrash },
  { weight: 1, injectFault: restartProcess },
  { weight: 2, injectFault: fillStorage },
  { weight: 1, injectFault: clearCache },
  { weight: 2, injectFault: skewClock },
  { weight: 3, injectFault: startOutage },
  { weight: 2, injectFault: startLongOutage },
];
