import type { SyncTime } from '@loafbook/core/team/accounts';

import { useServerQuery } from '@/state/serverData';

export interface SyncTimes {
  syncTimes: SyncTime[];
  /** Epoch milliseconds at which the server answered. */
  loadedAt: number;
}

/** For Owners and Managers. Undefined until the server has answered. */
export function useSyncTimes(): SyncTimes | undefined {
  const { data, dataUpdatedAt } = useServerQuery('syncTimes', (api) => api.listSyncTimes());
  return data && { ...data, loadedAt: dataUpdatedAt };
}
