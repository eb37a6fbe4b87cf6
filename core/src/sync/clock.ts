// Correction of a device's wrong clock.
import { DAY_MS, MINUTE_MS, toInstant, type Instant } from '../calendar';

/** A smaller gap between `sentAt` and arrival is network delay, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const MAX_PLAUSIBLE_OUTAGE_MS = 30 * DAY_MS;

/** All in epoch milliseconds. The first two are by the device's clock. */
interface RecordTimes {
  madeAt: number;
  sentAt: number;
  receivedAt: number;
  /** When the server issued the state that the device had seen; 0 if unknown. */
  seenAt: number;
}

/** Returns what to add to the device's time to get the server's, or 0 within the tolerance. */
function calculateClockOffset(deviceTime: number, serverTime: number): number {
  const offset = serverTime - deviceTime;
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0;
}

/** A record cannot predate what its device had seen, nor postdate its own arrival. */
export function correctRecordTime({ madeAt, sentAt, receivedAt, seenAt }: RecordTimes): Instant {
  const shifted = madeAt + calculateClockOffset(sentAt, receivedAt);
  return toInstant(Math.min(Math.max(shifted, seenAt), receivedAt));
}

/** What a device last learned of the server's clock. */
export interface ClockSample {
  serverTime: number;
  /** What to add to the device's time to get the server's. */
  offsetMs: number;
}

/** All in epoch milliseconds. The first two are by the device's clock. */
export interface RequestTimes {
  startedAt: number;
  finishedAt: number;
  serverTime: number;
}

/** Returns null for a request so slow that the app may have been suspended with its response. */
export function measureClock({
  startedAt,
  finishedAt,
  serverTime,
}: RequestTimes): ClockSample | null {
  if (finishedAt - startedAt > CLOCK_TOLERANCE_MS) return null;
  return { serverTime, offsetMs: calculateClockOffset(finishedAt, serverTime) };
}

/**
 * Detects, without the server, that the device's clock has been set since `sample`. A clock that is
 * now before the sample, as after a flat battery, continues from it. Any other is trusted.
 */
export function reviseClockSample(sample: ClockSample, deviceTime: number): ClockSample {
  const { serverTime, offsetMs } = sample;
  const elapsedMs = deviceTime + offsetMs - serverTime;
  if (elapsedMs >= -CLOCK_TOLERANCE_MS && elapsedMs <= MAX_PLAUSIBLE_OUTAGE_MS) return sample;
  return { serverTime, offsetMs: Math.max(calculateClockOffset(deviceTime, serverTime), 0) };
}
