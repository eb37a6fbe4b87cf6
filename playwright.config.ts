import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/support/findChromium';
import { PHONE_VIEWPORT } from './test/browser/support/viewports';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    // Without animations, a click does not wait for a sheet to settle.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
