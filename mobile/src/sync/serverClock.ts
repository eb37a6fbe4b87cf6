// This device's estimate of the server's time, for display only. Records and pushes carry the
// device's own time, so that the server corrects it exactly once.
import { MINUTE_MS, toInstant, type Instant } from '@loafbook/core/calendar';
import {
  measureClock,
  reviseClockSample,
  type ClockSample,
  type RequestTimes,
} from '@loafbook/core/sync/clock';
import { z } from 'zod';

import type { SyncEnvironment } from './environment';
import { openStoredValues, type StoredValues } from './storedValues';

const SAMPLE_KEY = 'sample';
/** A smaller change of the offset is network jitter. */
const MIN_OFFSET_CHANGE_MS = MINUTE_MS / 2;
/** Limits writes while the offset is steady. */
const MAX_SAMPLE_AGE_MS = 10 * MINUTE_MS;

const sampleSchema = z.object({ serverTime: z.number(), offsetMs: z.number() });

export class ServerClock {
  private constructor(
    private readonly environment: SyncEnvironment,
    private readonly values: StoredValues,
    private sample: ClockSample
  ) {}

  static async load(environment: SyncEnvironment): Promise<ServerClock> {
    const values = await openStoredValues(environment, 'clock');
    const sample = await values.readValue(SAMPLE_KEY, sampleSchema);
    const clock = new ServerClock(environment, values, sample ?? { serverTime: 0, offsetMs: 0 });
    await clock.updateOffset();
    return clock;
  }

  /** Milliseconds to add to the device's time. 0 while the device's clock is right. */
  getOffset(): number {
    return this.sample.offsetMs;
  }

  getTime(): Instant {
    return toInstant(this.environment.getTime() + this.sample.offsetMs);
  }

  /** Predicts the time that the server will give a queued record. */
  correctTime(at: Instant): Instant {
    return toInstant(Math.min(Date.parse(at), this.environment.getTime()) + this.sample.offsetMs);
  }

  /** Without `request`, it only checks whether the device's clock has been set since the last one. */
  async updateOffset(request?: RequestTimes): Promise<void> {
    const { getTime, reportError } = this.environment;
    const sample = (request && measureClock(request)) ?? reviseClockSample(this.sample, getTime());
    const isUnchanged =
      Math.abs(sample.offsetMs - this.sample.offsetMs) < MIN_OFFSET_CHANGE_MS &&
      Math.abs(sample.serverTime - this.sample.serverTime) < MAX_SAMPLE_AGE_MS;
    if (isUnchanged) return;
    this.sample = sample;
    await this.values.writeValue(SAMPLE_KEY, sample).catch(reportError);
  }
}
