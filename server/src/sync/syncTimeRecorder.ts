// Keeps each member's last sync time outside the change log, where it would wake every device.
import { MINUTE_MS, toInstant } from '@loafbook/core/calendar';
import { LRUCache } from 'lru-cache';

import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';

const MIN_WRITE_INTERVAL_MS = MINUTE_MS;
const MAX_TRACKED_MEMBERS = 50_000;

export class SyncTimeRecorder {
  private readonly lastWriteTimes = new LRUCache<string, number>({ max: MAX_TRACKED_MEMBERS });

  constructor(private readonly services: Services) {}

  /** Writes at most once per `MIN_WRITE_INTERVAL_MS` for each member. */
  async recordSync({ bakery, member }: Pick<MemberContext, 'bakery' | 'member'>): Promise<void> {
    const { store, clock } = this.services;
    const now = clock.now();
    if (now - (this.lastWriteTimes.get(member.id) ?? 0) < MIN_WRITE_INTERVAL_MS) return;
    this.lastWriteTimes.set(member.id, now);
    await store.accounts.saveSyncTime(bakery.id, { memberId: member.id, syncedAt: toInstant(now) });
  }
}
