// Network faults. Chromium leaves an open long poll running, so each fault also fires a
// connectivity event, on which the app aborts and restarts its requests.
import type { Page } from '@playwright/test';

import { allowConsoleError } from './pageErrors';

const SYNC_URL = /\/sync(\/push)?(\?|$)/;
const NETWORK_ERROR = /ERR_INTERNET_DISCONNECTED|ERR_CONNECTION_REFUSED/;

/** Resolves once a pull has failed, which proves that the previous long poll is closed. */
async function applyFault(page: Page, startFault: () => Promise<unknown>) {
  allowConsoleError(page, NETWORK_ERROR);
  const failedPull = page.waitForEvent(
    'requestfailed',
    (request) =>
      request.method() === 'GET' &&
      SYNC_URL.test(request.url()) &&
      NETWORK_ERROR.test(request.failure()?.errorText ?? '')
  );
  await Promise.all([failedPull, startFault()]);
}

export async function dispatchOnlineEvent(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Airplane mode. Without a service worker, the page cannot be reloaded until `goOnline`. */
export function goOffline(page: Page) {
  return applyFault(page, () => page.context().setOffline(true));
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** The device has a network, but pushes and pulls are refused. The page can still be reloaded. */
export function blockSync(page: Page) {
  return applyFault(page, async () => {
    await page.route(SYNC_URL, (route) => route.abort('connectionrefused'));
    await dispatchOnlineEvent(page);
  });
}

export async function unblockSync(page: Page) {
  await page.unroute(SYNC_URL);
  await dispatchOnlineEvent(page);
}
