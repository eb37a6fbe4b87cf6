import type { Day, Instant } from '@loafbook/core/calendar';
import type { SummarySchedule } from '@loafbook/core/finance/summarySchedule';

/** One day's summary for one recipient. */
export interface SummaryDelivery {
  bakeryId: string;
  day: Day;
  memberId: string;
}

/** The queue of summary mails, shared by every server process. Each method is atomic. */
export interface SummaryStore {
  /** Lists the bakeries that have the mail turned on. */
  listSchedules(): Promise<(SummarySchedule & { bakeryId: string })[]>;
  /** Skips any delivery that exists, complete or not. */
  enqueueDeliveries(
    bakeryId: string,
    day: Day,
    memberIds: readonly string[],
    now: Instant
  ): Promise<void>;
  /** Returns a delivery that is due at `now`, and hides it from other callers until `retryAt`. */
  claimDelivery(now: Instant, retryAt: Instant): Promise<SummaryDelivery | undefined>;
  completeDelivery(delivery: SummaryDelivery): Promise<void>;
}
