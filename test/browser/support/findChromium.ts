import { existsSync } from 'node:fs';
import path from 'node:path';

import { readSettings } from '@loafbook/server/settings';
import { z } from 'zod';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium() {
  const { CHROMIUM_PATH } = readSettings(z.object({ CHROMIUM_PATH: z.string().optional() }));
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
}
