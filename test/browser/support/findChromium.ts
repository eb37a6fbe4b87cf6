import { existsSync } from 'node:fs';
import path from 'node:path';

import { readSettings } from '@loafbook/server/settings';
import { z } from 'zod';

const FULL_BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first of `executableNames` that is on PATH. */
export function findChromium(executableNames = FULL_BROWSER_NAMES) {
  const { CHROMIUM_PATH } = readSettings(z.object({ CHROMIUM_PATH: z.string().optional() }));
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = executableNames
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${executableNames.join(', ')}. Set CHROMIUM_PATH.`);
}

/** Prefers the headless shell, which uses less CPU than the full browser but has no notifications. */
export function findHeadlessChromium() {
  return findChromium(['chromium-headless-shell', ...FULL_BROWSER_NAMES]);
}
