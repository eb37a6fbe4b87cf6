// `npm run dev`: the API, the mail catcher, the sample bakery and the Expo dev server.
import { joinCountAndNoun } from '@loafbook/core/quantity';
import { runCommand, waitForShutdownSignal } from '@loafbook/server/runCommand';
import { readSettings } from '@loafbook/server/settings';

import { readDatabaseUrl } from '../database';
import { seedSampleBakery } from '../sample/seedSampleBakery';
import { ensureDatabase } from './ensureDatabase';
import { requireFreePort } from './requireFreePort';
import { devSettingsSchema } from './settings';
import { startDevServer, type DevServer } from './startDevServer';
import { startExpo } from './startExpo';

/** Returns a summary. A failure is part of the summary, because the app is usable without a seed. */
async function updateSampleBakery(server: DevServer, databaseUrl: string): Promise<string> {
  try {
    const { records, refusals } = await seedSampleBakery(server, databaseUrl);
    const summary = `${joinCountAndNoun(String(records.length), 'record')} added`;
    if (refusals.length === 0) return summary;
    return `${summary}, ${refusals.length} skipped because of changes made in the app`;
  } catch (error) {
    return `not up to date: ${(error as Error).message}`;
  }
}

runCommand(async () => {
  const settings = readSettings(devSettingsSchema);
  await requireFreePort('DEV_APP_PORT', settings.DEV_APP_PORT);
  await requireFreePort('DEV_API_PORT', settings.DEV_API_PORT);
  const databaseUrl = readDatabaseUrl();
  await ensureDatabase(databaseUrl);

  const server = await startDevServer(databaseUrl, settings.DEV_API_PORT);
  const expo = startExpo(settings.DEV_APP_PORT, server.url);
  const shutdown = Promise.race([waitForShutdownSignal(), expo.failure]).then(() => null);
  try {
    console.log('Bringing the sample bakery up to date...');
    const startup = Promise.all([updateSampleBakery(server, databaseUrl), expo.waitUntilReady()]);
    const seedSummary = await Promise.race([startup.then(([summary]) => summary), shutdown]);
    if (seedSummary === null) return;

    console.log(`\nSample bakery: ${seedSummary}\nAPI: ${server.url}\n`);
    console.log(
      `Open http://localhost:${settings.DEV_APP_PORT} and pick a role. Ctrl-C stops everything.\n`
    );
    await shutdown;
  } finally {
    await Promise.all([expo.stop(), server.close()]);
  }
});
