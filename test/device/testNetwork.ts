// The app's real HTTP client, behind a network that a test can break.
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, type Api, type Credentials } from '@/sync/api';
import { createHttpApi } from '@/sync/httpApi';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 120_000;

export class TestNetwork {
  isReachable = true;
  /** The next call of this method reaches the server, and then fails. */
  loseNextResponseOf: keyof Api | null = null;

  constructor(private readonly serverUrl: string) {}

  readonly createApi = (credentials: Credentials): Api =>
    new Proxy(createHttpApi(this.serverUrl, credentials), {
      get:
        (api, method: keyof Api) =>
        async (...args: unknown[]) => {
          this.requireReachable();
          const response = await Reflect.apply(api[method], api, args);
          this.requireReachable();
          if (this.loseNextResponseOf !== method) return response;
          this.loseNextResponseOf = null;
          throw new ApiError('unreachable', `The response of ${method} was dropped`);
        },
    });

  private requireReachable() {
    if (!this.isReachable) throw new ApiError('unreachable', 'isReachable is false');
  }
}

export async function waitUntil(isSatisfied: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
