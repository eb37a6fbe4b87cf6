// A replica without a network. The fixture applies queued records to full books to build pages.
import { randomUUID } from 'node:crypto';

import { applyChanges } from '@loafbook/core/books/memoryBooks';
import { ROW_KINDS, type RowChange } from '@loafbook/core/books/tables';
import { redactChanges } from '@loafbook/core/books/visibility';
import type { Role } from '@loafbook/core/permissions';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { applyRecord } from '@loafbook/core/records/applyRecord';
import { getTotalStock } from '@loafbook/core/stock/levels';

import type { Page } from '@/sync/page';
import { Replica, type ReplicaState } from '@/sync/replica';
import type { Submission } from '@/sync/submission';

import { fromNaira, fromUnits, TestBakery } from '../support/testBakery';
import { TestEnvironment } from './testEnvironment';

export class ReplicaFixture {
  readonly bakery = new TestBakery();
  readonly loafId = this.bakery.addProduct();
  readonly environment = new TestEnvironment();
  readonly storage = this.environment.storage;
  readonly member;
  replica!: Replica;
  state!: ReplicaState;

  private constructor(role: Role) {
    this.member = this.bakery.getMember(role);
    this.bakery.receiveStock(this.loafId, fromUnits(50), fromNaira(600));
  }

  /** Starts with a saved snapshot that holds 50 loaves. */
  static async create(role: Role = 'cashier') {
    const fixture = new ReplicaFixture(role);
    await fixture.restartReplica();
    await fixture.replica.saveSnapshot(fixture.buildSnapshot());
    return fixture;
  }

  async restartReplica() {
    this.storage.allowWrites();
    const identity = { bakeryId: this.bakery.id, memberId: this.member.id, deviceId: 'till' };
    this.replica = await Replica.open(this.environment, identity, (state) => (this.state = state));
  }

  getBooks() {
    return this.state.view!.books;
  }

  getLoafCount() {
    return convertQuantityToUnits(getTotalStock(this.getBooks(), this.loafId));
  }

  getStoredValues(part: 'queue' | 'cache') {
    return this.storage.getNamespace(`${part}-${this.member.id}`);
  }

  listStoredKeys(part: 'queue' | 'cache', pattern: RegExp) {
    return [...this.getStoredValues(part).keys()].filter((key) => pattern.test(key));
  }

  submitSale(units: number, submission?: Partial<Submission>) {
    const data = this.bakery.buildSale(this.loafId, units);
    const defaults = { id: randomUUID(), type: 'sale.make', data, offline: true } as const;
    return this.replica.submitRecord({ ...defaults, ...submission });
  }

  /** Accepts the oldest `recordCount` queued records and returns the page that reports them. */
  acceptRecords(recordCount = Infinity): Page {
    const { books, id: bakeryId } = this.bakery;
    const records = this.state.pendingRecords.slice(0, recordCount);
    const changes = records.flatMap((record) => {
      const context = { author: this.member, at: record.at, sequence: 100, isLate: () => true };
      const result = applyRecord(books, record, { ...context, bakeryId, lastStep: 'totals' });
      if (!result.ok) throw new Error(`Record was refused with ${result.reason.code}`);
      applyChanges(books, result.changes);
      return redactChanges(this.member, result.changes);
    });
    return { changes, acknowledgedIds: records.map(({ id }) => id), cursor: randomUUID() };
  }

  buildSnapshot(acknowledgedIds: string[] = []): Page {
    const books = this.bakery.buildVisibleBooks(this.member.role);
    const changes = ROW_KINDS.flatMap((kind) =>
      books.listRows(kind).map((row) => ({ kind, id: row.id, row }) as RowChange)
    );
    return { changes, acknowledgedIds, cursor: randomUUID() };
  }

  /** Builds a page with one change that leaves the figures as they are. */
  buildUnrelatedPage(): Page {
    const row = this.bakery.getRow('outlet', this.bakery.outletId);
    const changes: RowChange[] = [{ kind: 'outlet', id: row.id, row }];
    return { changes, acknowledgedIds: [], cursor: randomUUID() };
  }
}
