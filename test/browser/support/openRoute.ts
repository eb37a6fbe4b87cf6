import { expect, type Page } from '@playwright/test';

/**
 * Remounts the navigator at `url`, which costs far less than loading the app again.
 * `url` must differ from the current one, and the app must not have pushed a history entry.
 */
export async function openRoute(page: Page, url: string) {
  const previousTabList = await page.getByRole('tablist', { includeHidden: true }).elementHandle();
  await page.evaluate((nextUrl) => {
    history.replaceState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await previousTabList!.waitForElementState('hidden');

  // A sheet's content renders after its frame, and may then wait for the server.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(url);
}
