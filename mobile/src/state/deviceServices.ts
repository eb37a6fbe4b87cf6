import { createConnectivity } from '@/device/connectivity';
import { hashText } from '@/device/hashText';
import { createId } from '@/device/ids';
import { secrets } from '@/device/secrets';
import { openStorage } from '@/device/storage';
import { requestTabLock } from '@/device/tabLock';
import { createHttpApi } from '@/sync/httpApi';

import type { SessionServices } from './sessionServices';

/** Assembles the real services of this phone or browser. */
export function createDeviceServices(serverUrl: string): SessionServices {
  return {
    openStorage,
    secrets,
    requestTabLock,
    createId,
    hashText,
    connectivity: createConnectivity(serverUrl),
    createApi: (credentials) => createHttpApi(serverUrl, credentials),
    getTime: () => Date.now(),
    getRandom: () => Math.random(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    reportError: (error) => console.error(error),
  };
}
