// Buffers a transaction's writes. Only the transaction itself reads them before `commit`.
import type { Invite } from '@loafbook/server/store/accountStore';
import type { BakeryReader, BakeryTransaction } from '@loafbook/server/store/bakeryStore';
import type { BakeryHead, Commit } from '@loafbook/server/store/changeLog';

import type { MemoryBakery } from './memoryBakery';

export class MemoryTransaction implements BakeryTransaction {
  readonly head: BakeryHead;
  private readonly commits: Commit[] = [];
  private readonly deletedInviteIds: string[] = [];

  constructor(
    private readonly bakeryId: string,
    private readonly bakery: MemoryBakery,
    private readonly invitesById: Map<string, Invite>
  ) {
    this.head = bakery.head;
  }

  getHead: BakeryReader['getHead'] = () => this.getReader().getHead();
  loadRows: BakeryReader['loadRows'] = (queries) => this.getReader().loadRows(queries);
  scanRows: BakeryReader['scanRows'] = (scan) => this.getReader().scanRows(scan);
  scanHistory: BakeryReader['scanHistory'] = (scan) => this.getReader().scanHistory(scan);
  findOutcomes: BakeryReader['findOutcomes'] = (ids) => this.getReader().findOutcomes(ids);
  listReceipts: BakeryReader['listReceipts'] = (query) => this.getReader().listReceipts(query);
  readLog: BakeryReader['readLog'] = (...args) => this.getReader().readLog(...args);
  readStockHistory: BakeryReader['readStockHistory'] = (dayEnd) =>
    this.getReader().readStockHistory(dayEnd);
  sumTotals: BakeryReader['sumTotals'] = (...args) => this.getReader().sumTotals(...args);

  async writeCommit(commit: Commit) {
    this.getReader().checkConstraints(commit);
    this.commits.push(commit);
  }

  async deleteInvite(inviteId: string) {
    if (this.invitesById.get(inviteId)?.bakeryId !== this.bakeryId) return false;
    this.deletedInviteIds.push(inviteId);
    return true;
  }

  commitChanges() {
    for (const commit of this.commits) this.bakery.applyCommit(commit);
    for (const inviteId of this.deletedInviteIds) this.invitesById.delete(inviteId);
  }

  /** A read after a write is rare, so it can afford to copy the bakery. */
  private getReader() {
    if (this.commits.length === 0) return this.bakery;
    const copy = this.bakery.clone();
    for (const commit of this.commits) copy.applyCommit(commit);
    return copy;
  }
}
