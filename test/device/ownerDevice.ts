import { randomUUID } from 'node:crypto';

import { startSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import type { ServerBakery } from './serverBakery';
import { TestEnvironment } from './testEnvironment';
import { TestNetwork, waitUntil } from './testNetwork';

/** The Owner's sync engine, on a network that the test controls. */
export class OwnerDevice extends TestEnvironment {
  readonly network: TestNetwork;
  private readonly deviceId = randomUUID();
  engine!: SyncEngine;

  constructor(
    serverUrl: string,
    private readonly bakery: ServerBakery
  ) {
    super();
    this.network = new TestNetwork(serverUrl);
  }

  async restartEngine() {
    await this.engine?.stop();
    this.storage.allowWrites();
    const identity = this.getIdentity();
    this.engine = await startSyncEngine(this, identity, this.network.createApi(identity));
  }

  getIdentity() {
    return { ...this.bakery.owner.identity, deviceId: this.deviceId };
  }

  setConnected(isConnected: boolean) {
    this.network.isReachable = isConnected;
    this.emitConnectivity(isConnected);
  }

  getBooks() {
    return this.engine.getState().view!.books;
  }

  countLoaves() {
    return this.bakery.countLoaves(this.getBooks());
  }

  submitSale(units: number, id?: string) {
    return this.engine.submitRecord('sale.make', this.bakery.buildSale(units), { id });
  }

  isSynced() {
    const { view, pendingRecords } = this.engine.getState();
    return view !== null && pendingRecords.length === 0;
  }

  waitUntilSynced() {
    return waitUntil(() => this.isSynced());
  }
}
