// Saves what this version stores, for every later version to open. Needs pg_dump on PATH.
import { execFileSync } from 'node:child_process';

import type { ProfitReport } from '@loafbook/core/finance/profitReport';

import { submitRecord } from '@/state/records';
import { syncStore } from '@/state/syncStatus';

import { version } from '../../package.json';
import { TestApp } from '../device/testApp';
import { waitUntil } from '../device/testNetwork';
import { buildExampleRecord, createFullBakery, type FullBakery } from '../permissions/fullBakery';
import { ALL_DAYS } from '../support/stockedBakery';
import { startTestServer, type PostgresTestServer } from '../support/testServer';
import { writeFixture, type Fixture } from './fixture';

const UNSENT_RECORD_TYPES = ['sale.make', 'customer.save', 'expense.add'] as const;

function dumpDatabase(databaseUrl: string): string {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { maxBuffer: Infinity });
  // Without psql's backslash commands, any client can run the dump.
  return dump.toString().replace(/^\\.*\n/gm, '');
}

async function submitExamples(bakery: FullBakery): Promise<void> {
  for (const type of UNSENT_RECORD_TYPES) {
    const { data } = await buildExampleRecord(bakery, bakery.actors.owner, type);
    const result = await submitRecord(type, data as never);
    if (!result.ok) throw new Error(`The device refused ${type}: ${result.message}`);
  }
}

async function buildFixture(server: PostgresTestServer): Promise<Fixture> {
  const bakery = await createFullBakery(server);
  const owner = bakery.actors.owner.client;
  const app = new TestApp(server);
  await app.launchApp();
  await app.signIn(owner.identity.email);
  // These fill the journal and the sent log.
  await submitExamples(bakery);
  await waitUntil(() => syncStore.getState().pendingRecords.length === 0);

  app.network.isReachable = false;
  await submitExamples(bakery);
  const unsentRecords = syncStore.getState().pendingRecords;
  await app.deactivateTab();

  const { changes } = await owner.pullAll();
  return {
    databaseDump: dumpDatabase(server.database.url),
    deviceStore: app.storage.exportValues(),
    owner: owner.identity,
    rows: changes.filter((change) => change.kind !== 'acknowledgement'),
    profit: await owner.get<ProfitReport>('/reports/profit', ALL_DAYS),
    unsentRecords,
  };
}

async function main(): Promise<void> {
  const server = await startTestServer();
  try {
    writeFixture(version, await buildFixture(server));
  } finally {
    await server.close();
  }
}

void main();
