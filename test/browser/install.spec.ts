import { chromium } from '@playwright/test';

import { expect, test } from './support';
import { findChromium } from './support/findChromium';

test('a browser can install the app', async ({ server }, testInfo) => {
  // Neither the headless shell nor an incognito context can install an app.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    executablePath: findChromium(),
    serviceWorkers: 'allow',
  });
  try {
    const page = await context.newPage();
    await page.goto(server.url);
    const session = await context.newCDPSession(page);

    expect(await session.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Loafbook' },
    });
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await context.close();
  }
});
