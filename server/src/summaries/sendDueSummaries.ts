// Queues each day's summary for its Owners, then sends the deliveries that this process claims.
import { requireRow } from '@loafbook/core/books/books';
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import { getOldestSummaryDay, listDueSummaryDays } from '@loafbook/core/finance/summarySchedule';
import type { Member } from '@loafbook/core/team/tables';

import { queryBooks } from '../books/lazyBooks';
import type { JobContext } from '../scheduleJob';
import type { Services } from '../services';
import type { SummaryDelivery } from '../store/summaryStore';
import { composeSummary } from './composeSummary';

/** How long a claim lasts. It must exceed the duration of a send, or two processes could send. */
export const RETRY_DELAY_MS = 10 * MINUTE_MS;

function isActiveOwner({ active, role }: Member): boolean {
  return active && role === 'owner';
}

async function enqueueDueSummaries({ store, clock }: Services): Promise<void> {
  const now = toInstant(clock.now());
  for (const { bakeryId, ...schedule } of await store.summaries.listSchedules()) {
    for (const day of listDueSummaryDays(schedule, now)) {
      const members = await queryBooks(store.bakeries.getReader(bakeryId), (books) =>
        books.listRows('member')
      );
      const ownerIds = members.filter(isActiveOwner).map(({ id }) => id);
      await store.summaries.enqueueDeliveries(bakeryId, day, ownerIds, now);
    }
  }
}

async function sendSummary(
  { store, mailer, clock }: Services,
  { bakeryId, day, memberId }: SummaryDelivery
): Promise<void> {
  const now = toInstant(clock.now());
  const mail = await store.bakeries.readConsistently(bakeryId, async (reader) => {
    const bakery = await queryBooks(reader, (books) => requireRow(books, 'bakery', bakeryId));
    const member = await queryBooks(reader, (books) => requireRow(books, 'member', memberId));
    // The setting or the member's access may have changed since the delivery was queued.
    if (bakery.summaryHour === null || !isActiveOwner(member) || !member.email) return null;
    if (day < getOldestSummaryDay(now, bakery.timeZone)) return null;
    return { to: member.email, ...(await composeSummary(reader, bakery, day, now)) };
  });
  if (mail) await mailer.sendMail(mail);
}

export async function sendDueSummaries(
  services: Services,
  { logError, signal }: JobContext
): Promise<void> {
  const { store, clock } = services;
  await enqueueDueSummaries(services);
  while (!signal.aborted) {
    const nowMs = clock.now();
    const delivery = await store.summaries.claimDelivery(
      toInstant(nowMs),
      toInstant(nowMs + RETRY_DELAY_MS)
    );
    if (!delivery) return;
    try {
      await sendSummary(services, delivery);
      await store.summaries.completeDelivery(delivery);
    } catch (error) {
      logError(
        error,
        `Sending the summary of ${delivery.day} to member ${delivery.memberId} failed`
      );
    }
  }
}
