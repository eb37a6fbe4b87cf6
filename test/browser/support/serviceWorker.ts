import type { Page } from '@playwright/test';

/** Resolves once the service worker has cached the app and controls `page`. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
