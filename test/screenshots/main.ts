// Writes the README's picture: four screens of the sample bakery, from the production web build.
import path from 'node:path';

import {
  addDays,
  DEFAULT_TIME_ZONE,
  getDayStart,
  getLocalDay,
  HOUR_MS,
  toInstant,
} from '@loafbook/core/calendar';
import { chromium, type Browser } from '@playwright/test';

import { seedSampleBakery } from '../../dev/sample/seedSampleBakery';
import { getStaffEmail } from '../../dev/sample/staff';
import { findChromium } from '../browser/support/findChromium';
import { signInOnPage } from '../browser/support/signIn';
import { PHONE_VIEWPORT } from '../browser/support/viewports';
import { startTestServer, type TestServer } from '../support/testServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SCREEN_PATHS = ['/', '/till', '/stock', '/reports/losses'];
const LOCAL_HOUR = 19;
const SETTLE_DELAY_MS = 2000;
const GAP = 16;

/** Tomorrow evening, because the screens show most when a day's trade is nearly complete. */
function calculateCaptureTime(): number {
  const tomorrow = addDays(getLocalDay(toInstant(Date.now()), DEFAULT_TIME_ZONE), 1);
  return Date.parse(getDayStart(tomorrow, DEFAULT_TIME_ZONE)) + LOCAL_HOUR * HOUR_MS;
}

async function captureScreens(browser: Browser, server: TestServer): Promise<Buffer[]> {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
  });
  await page.clock.setSystemTime(server.clock.now());
  await page.goto('/');
  await signInOnPage(page, server, getStaffEmail('owner'));
  await page.getByRole('tablist').waitFor();

  const screenshots: Buffer[] = [];
  for (const screenPath of SCREEN_PATHS) {
    await page.goto(screenPath);
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    // Without a pointer event, a sheet's first control shows its keyboard focus ring.
    await page.evaluate(
      'document.activeElement.style.cssText += "outline: none; box-shadow: none"'
    );
    screenshots.push(await page.screenshot());
  }
  return screenshots;
}

async function saveSideBySide(browser: Browser, screenshots: readonly Buffer[]): Promise<void> {
  const page = await browser.newPage();
  const images = screenshots.map(
    (png) =>
      `<img style="border-radius: ${GAP}px" src="data:image/png;base64,${png.toString('base64')}">`
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: ${GAP}px">${images.join('')}</main>`
  );
  await page
    .getByRole('main')
    .screenshot({ path: path.join(ROOT_DIRECTORY, 'docs/screens.png'), omitBackground: true });
}

async function main(): Promise<void> {
  const server = await startTestServer({ webDirectory: path.join(ROOT_DIRECTORY, 'mobile/dist') });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    server.clock.advanceTime(calculateCaptureTime() - server.clock.now());
    await seedSampleBakery(server, server.database.url);
    await saveSideBySide(browser, await captureScreens(browser, server));
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
