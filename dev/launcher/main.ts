// `npm run dev`: the API, the mail catcher, the sample bakery and the Expo dev server.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { joinCountAndNoun } from '@loafbook/core/quantity';
import { runCommand, waitForShutdownSignal } from '@loafbook/server/runCommand';
import { readSettings } from '@loafbook/server/settings';

import { readDatabaseUrl } from '../database';
import { seedSampleBakery } from '../sample/seedSampleBakery';
import { ensureDatabase } from './ensureDatabase';
import { findLanAddress } from './findLanAddress';
import { requireFreePort } from './requireFreePort';
import { devSettingsSchema, LOOPBACK_HOST } from './settings';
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

function describeLanAccess(appUrl: string): string {
  return [
    `In a development build on this network, open ${appUrl}`,
    'WARNING: anyone who can reach the API can read its sign-in codes and sign in as any user.',
    'Use --lan only on a network that you trust, and with no real data in the database.\n',
  ].join('\n');
}

runCommand(async () => {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const settings = readSettings(devSettingsSchema);
  const host = flags.lan
    ? findLanAddress(networkInterfaces(), settings.DEV_LAN_ADDRESS)
    : LOOPBACK_HOST;
  await requireFreePort('DEV_APP_PORT', settings.DEV_APP_PORT, LOOPBACK_HOST);
  await requireFreePort('DEV_API_PORT', settings.DEV_API_PORT, host);
  const databaseUrl = readDatabaseUrl();
  await ensureDatabase(databaseUrl);

  const server = await startDevServer(databaseUrl, settings.DEV_API_PORT, Date, host);
  const expo = startExpo(host, settings.DEV_APP_PORT, server.url);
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
    if (flags.lan) console.log(describeLanAccess(`http://${host}:${settings.DEV_APP_PORT}`));
    await shutdown;
  } finally {
    await Promise.all([expo.stop(), server.close()]);
  }
});
