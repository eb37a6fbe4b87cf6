// One device's connection to the server. It delays, loses, repeats and reorders messages.
import type { PullQuery } from '@loafbook/core/sync/protocol';
import { ApiError as ServerApiError } from '@loafbook/server/http/apiError';
import { StoreUnavailableError } from '@loafbook/server/store/store';

import { ApiError, type PushRequest, type SyncTransport } from '@/sync/api';

import type { Runtime } from './runtime';
import type { SimulatedServer } from './simulatedServer';

const MAX_LATENCY_MS = 600;
const MAX_REPEAT_DELAY_MS = 20_000;

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export class SimulatedNetwork implements SyncTransport {
  isConnected = true;
  /** The likelihood of each fault, per message. */
  faultPercent = 0;
  private activePushCount = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly server: SimulatedServer,
    private readonly token: string
  ) {}

  pushRecords(request: PushRequest, signal: AbortSignal) {
    const { runtime } = this;
    const body = copyAsJson(request);
    if (this.isConnected && runtime.sampleFault('repeatedPush', this.faultPercent)) {
      const maxDelayMs = runtime.random.pickone([MAX_LATENCY_MS, MAX_REPEAT_DELAY_MS]);
      const repeatPush = () => this.deliverPush(body).catch((error) => this.toApiError(error));
      runtime.scheduler.startTimer(repeatPush, runtime.pickInteger(0, maxDelayMs));
    }
    return this.sendRequest(() => this.deliverPush(body), signal);
  }

  pullChanges(query: PullQuery, signal: AbortSignal) {
    return this.sendRequest(() => this.server.handlePull(this.token, query), signal);
  }

  private deliverPush(body: PushRequest) {
    if (this.activePushCount > 0) this.runtime.countEvent('overlappingPush');
    this.activePushCount += 1;
    return this.server.handlePush(this.token, body).finally(() => (this.activePushCount -= 1));
  }

  /** An abort rejects at once, but the request still reaches the server. */
  private sendRequest<Response>(handleRequest: () => Promise<Response>, signal: AbortSignal) {
    return new Promise<Response>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new ApiError('unreachable', 'signal aborted')));
      this.exchangeMessages(handleRequest).then(resolve, (error) => reject(this.toApiError(error)));
    });
  }

  private async exchangeMessages<Response>(handleRequest: () => Promise<Response>) {
    await this.transmitMessage('lostRequest');
    const response = copyAsJson(await handleRequest());
    await this.transmitMessage('lostResponse');
    return response;
  }

  private async transmitMessage(faultName: 'lostRequest' | 'lostResponse') {
    await this.runtime.scheduler.sleep(this.runtime.pickInteger(1, MAX_LATENCY_MS));
    if (!this.isConnected || this.runtime.sampleFault(faultName, this.faultPercent)) {
      throw new ApiError('unreachable', `Injected ${faultName}`);
    }
  }

  private toApiError(error: unknown) {
    if (error instanceof ApiError) return error;
    if (error instanceof ServerApiError) return new ApiError(error.code, error.message);
    if (!(error instanceof StoreUnavailableError)) this.runtime.reportError(error);
    return new ApiError('unreachable', String(error));
  }
}
