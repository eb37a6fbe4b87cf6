import type { SecretStore } from '@/device/secrets.types';
import type { RequestTabLock } from '@/device/tabLock.types';
import type { Api, Credentials } from '@/sync/api';
import type { SyncEnvironment } from '@/sync/environment';

/** Everything outside the app that the session depends on. */
export interface SessionServices extends SyncEnvironment {
  secrets: SecretStore;
  requestTabLock: RequestTabLock;
  hashText: (text: string) => Promise<string>;
  createApi: (credentials: Credentials) => Api;
}
