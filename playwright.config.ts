import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findHeadlessChromium } from './test/browser/support/findChromium';
import { PHONE_VIEWPORT } from './test/browser/support/viewports';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // The default, half of the cores, is one worker on two cores.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findHeadlessChromium() },
    // A service worker would hide requests from `page.route`, and fill its cache for every device.
    serviceWorkers: 'block',
    viewport: PHONE_VIEWPORT,
    // Without animations, a click does not wait for a sheet to settle.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
