import { setImmediate as flushPromises } from 'node:timers/promises';

import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import { RetryLoop } from '@/sync/retryLoop';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS, selectBatch } from '@/sync/sender';

describe('selectBatch', () => {
  const buildRecords = (length: number, data: string) =>
    Array.from({ length }, (_, index) => ({ id: String(index), data }) as RecordEnvelope);

  test('takes the oldest records up to the count limit', () => {
    const records = buildRecords(MAX_BATCH_RECORDS + 1, '');

    expect(selectBatch(records)).toEqual(records.slice(0, MAX_BATCH_RECORDS));
  });

  test('counts UTF-8 bytes against the size limit', () => {
    expect(selectBatch(buildRecords(5, '₦'.repeat(MAX_BATCH_BYTES / 8)))).toHaveLength(2);
  });

  test('sends an oversized record alone', () => {
    expect(selectBatch(buildRecords(2, 'a'.repeat(MAX_BATCH_BYTES)))).toHaveLength(1);
  });
});

describe('RetryLoop', () => {
  async function startFailingLoop(random: number) {
    const startTimer = jest.fn((_callback: () => void, _delayMs: number) => () => {});
    const runAttempt = jest.fn().mockRejectedValue(new Error('unreachable'));
    const loop = new RetryLoop({ startTimer, getRandom: () => random }, { runAttempt }, () => {});
    loop.requestRun();
    await flushPromises();
    return { loop, startTimer, runAttempt };
  }

  test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  ])('doubles the delay up to a limit with jitter %d', async (random, expectedDelays) => {
    const { startTimer } = await startFailingLoop(random);
    for (let index = 1; index < expectedDelays.length; index += 1) {
      startTimer.mock.lastCall![0]();
      await flushPromises();
    }

    expect(startTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual(expectedDelays);
  });

  test('requestRun waits for the backoff', async () => {
    const { loop, runAttempt } = await startFailingLoop(0);
    loop.requestRun();

    expect(runAttempt).toHaveBeenCalledTimes(1);
  });

  test('restartTask retries at once', async () => {
    const { loop, runAttempt } = await startFailingLoop(0);
    loop.restartTask();

    expect(runAttempt).toHaveBeenCalledTimes(2);
  });

  test('a burst of restarts never overlaps two attempts', async () => {
    const { loop, runAttempt } = await startFailingLoop(0);
    runAttempt.mockReturnValue(new Promise(() => {}));
    for (let index = 0; index < 3; index += 1) loop.restartTask();
    await flushPromises();

    expect(runAttempt).toHaveBeenCalledTimes(2);
  });
});
