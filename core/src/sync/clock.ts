// Correction of a device's wrong clock.
import { MINUTE_MS, toInstant, type Instant } from '../calendar';

/** A smaller gap between `sentAt` and arrival is network delay, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** All in epoch milliseconds. The first two are by the device's clock. */
export interface RecordTimes {
  madeAt: number;
  sentAt: number;
  receivedAt: number;
  /** When the server issued the state that the device had seen; 0 if unknown. */
  seenAt: number;
}

/** Returns what to add to the device's time to get the server's, or 0 within the tolerance. */
export function calculateClockOffset(deviceTime: number, serverTime: number): number {
  const offset = serverTime - deviceTime;
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0;
}

/** A record cannot predate what its device had seen, nor postdate its own arrival. */
export function correctRecordTime({ madeAt, sentAt, receivedAt, seenAt }: RecordTimes): Instant {
  const shifted = madeAt + calculateClockOffset(sentAt, receivedAt);
  return toInstant(Math.min(Math.max(shifted, seenAt), receivedAt));
}
