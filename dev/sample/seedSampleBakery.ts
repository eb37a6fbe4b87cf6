// Creates the sample bakery, or continues its trade from the last simulated record.
import { DAY_MS, toInstant } from '@loafbook/core/calendar';
import { convertUnitsToQuantity } from '@loafbook/core/quantity';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import type { ApiServer } from '../api/accounts';
import { runQuery } from '../database';
import { convertNairaToMoney } from './catalogue/amounts';
import { SUPPLIES } from './catalogue/supplies';
import { SAMPLE_DEVICE_ID } from './ids';
import { openSampleBakery, type StaffClients } from './openSampleBakery';
import { simulateTrade, type SampleRecord, type SimulationResult } from './simulateTrade';

export const HISTORY_MS = 30 * DAY_MS;

interface SeedProgress {
  bakeryId: string;
  lastRecordAt: Date;
}

/** Reads the database because the API does not list records. */
async function readSeedProgress(databaseUrl: string): Promise<SeedProgress | undefined> {
  const [progress] = await runQuery<SeedProgress>(
    databaseUrl,
    `SELECT bakery_id AS "bakeryId", made_at AS "lastRecordAt" FROM record
     WHERE device_id = $1 ORDER BY made_at DESC LIMIT 1`,
    [SAMPLE_DEVICE_ID]
  );
  return progress;
}

/** Keeps time order, so an interrupted seed can resume. A member's consecutive records share a push. */
async function pushRecords(clients: StaffClients, records: SampleRecord[]): Promise<void> {
  let batch: RecordEnvelope[] = [];
  for (const [index, { role, record }] of records.entries()) {
    batch.push(record);
    if (records[index + 1]?.role === role) continue;
    await clients[role]?.saveRecords(batch);
    batch = [];
  }
}

/** Gives Review one refused record: a delivery entered by the driver, whose role forbids it. */
async function pushForbiddenReceipt({ driver }: StaffClients, outletId: string): Promise<void> {
  const { id: itemId, size, cost } = SUPPLIES.flour;
  const line = {
    itemId,
    qty: convertUnitsToQuantity(size),
    costPerPurchaseUnit: convertNairaToMoney(cost),
  };
  await driver?.pushRecords([driver.createRecord('stock.receive', { outletId, lines: [line] })]);
}

/** Simulates at most the last `historyMs`. Throws if the server rejects a simulated record. */
export async function seedSampleBakery(
  server: ApiServer,
  databaseUrl: string,
  historyMs = HISTORY_MS
): Promise<SimulationResult> {
  const progress = await readSeedProgress(databaseUrl);
  const { clients, ...sample } = await openSampleBakery(server, progress?.bakeryId);

  const now = (server.clock ?? Date).now();
  const startTime = Math.max(now - historyMs, progress?.lastRecordAt.getTime() ?? 0);
  const result = simulateTrade(sample, toInstant(startTime), toInstant(now));
  await pushRecords(clients, result.records);
  if (!progress) await pushForbiddenReceipt(clients, sample.outletIds.store);
  await Promise.all(Object.values(clients).map((client) => client.post('/auth/sign-out')));
  return result;
}
