// A Store without a database. `startServerOnStore(new MemoryStore())` is the in-memory server.
import type { Instant } from '@loafbook/core/calendar';
import type { Invite } from '@loafbook/server/store/accountStore';
import type { Store } from '@loafbook/server/store/store';

import { MemoryAccountStore } from './memoryAccountStore';
import { MemoryApprovalStore } from './memoryApprovalStore';
import { MemoryBakeryStore } from './memoryBakeryStore';
import { MemoryExportStore } from './memoryExportStore';
import { MemorySummaryStore } from './memorySummaryStore';

export class MemoryStore implements Store {
  private readonly invitesById = new Map<string, Invite>();
  readonly bakeries = new MemoryBakeryStore(this.invitesById);
  readonly accounts = new MemoryAccountStore(this.invitesById, this.bakeries);
  readonly approvals = new MemoryApprovalStore();
  readonly exports = new MemoryExportStore(this.bakeries);
  readonly summaries = new MemorySummaryStore(this.bakeries);

  async checkHealth() {}

  async deleteExpired(now: Instant, logCutoff: Instant) {
    this.accounts.deleteExpired(now);
    this.approvals.deleteExpired(now);
    this.bakeries.pruneLogs(logCutoff);
  }

  async close() {}
}
