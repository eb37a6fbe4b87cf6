// `npm run rebuild -w server`: recomputes every bakery's stock levels and totals from its ledger.
import { openPostgresStore } from './postgres/postgresStore';
import { rebuildCaches } from './reports/rebuildCaches';
import { runCommand } from './runCommand';
import { readSettings, settingsSchema } from './settings';

runCommand(async () => {
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const store = await openPostgresStore(settings.DATABASE_URL, (error, message) =>
    console.error(message, error)
  );
  for (const bakeryId of await store.bakeries.listBakeryIds()) {
    const differences = await rebuildCaches({ store, clock: Date }, bakeryId);
    console.log(`Bakery ${bakeryId}: corrected ${differences.length} rows`);
    for (const difference of differences) console.log(JSON.stringify(difference));
  }
  await store.close();
});
