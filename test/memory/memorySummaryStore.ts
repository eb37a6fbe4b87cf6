import { requireRow } from '@loafbook/core/books/books';
import type { Day, Instant } from '@loafbook/core/calendar';
import type { SummaryDelivery, SummaryStore } from '@loafbook/server/store/summaryStore';

import type { MemoryBakeryStore } from './memoryBakeryStore';

const getKey = ({ bakeryId, day, memberId }: SummaryDelivery) => `${bakeryId}:${day}:${memberId}`;

export class MemorySummaryStore implements SummaryStore {
  private readonly entries = new Map<
    string,
    { delivery: SummaryDelivery; nextAttemptAt: Instant | null }
  >();

  constructor(private readonly bakeries: MemoryBakeryStore) {}

  async listSchedules() {
    return (await this.bakeries.listBakeryIds()).flatMap((bakeryId) => {
      const { books } = this.bakeries.getReader(bakeryId);
      const {
        timeZone,
        summaryHour: hour,
        summaryStartDay: startDay,
      } = requireRow(books, 'bakery', bakeryId);
      if (typeof hour !== 'number' || !startDay) return [];
      const days = [...this.entries.values()].flatMap(({ delivery }) =>
        delivery.bakeryId === bakeryId ? delivery.day : []
      );
      return { bakeryId, timeZone, hour, startDay, lastQueuedDay: days.sort().at(-1) ?? null };
    });
  }

  async enqueueDeliveries(bakeryId: string, day: Day, memberIds: readonly string[], now: Instant) {
    for (const memberId of memberIds) {
      const delivery = { bakeryId, day, memberId };
      const key = getKey(delivery);
      if (!this.entries.has(key)) this.entries.set(key, { delivery, nextAttemptAt: now });
    }
  }

  async claimDelivery(now: Instant, retryAt: Instant) {
    const entry = [...this.entries.values()].find(
      ({ nextAttemptAt }) => nextAttemptAt !== null && nextAttemptAt <= now
    );
    if (entry) entry.nextAttemptAt = retryAt;
    return entry?.delivery;
  }

  async completeDelivery(delivery: SummaryDelivery) {
    this.entries.set(getKey(delivery), { delivery, nextAttemptAt: null });
  }
}
