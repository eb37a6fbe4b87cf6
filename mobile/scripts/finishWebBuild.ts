// Adds the service worker and Brotli copies to the web export. npm runs it after `build`.
/// <reference types="node" />
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { FILE_OR_HEALTH_URL } from '@loafbook/core/sync/pageUrls';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const COMPRESSIBLE_FILE = /\.(js|css|ttf|ico)$/;
/** The maximum, 11, is much slower for little gain. */
const BROTLI_QUALITY = 10;
const MAX_PRECACHED_FILE_BYTES = 10_000_000;
/** The renderer's chunk and two fonts, for the running version and the next. */
const MAX_CACHED_PDF_FILES = 6;

/** Without `skipWaiting`, an update activates only after every tab of the app has closed. */
async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
    // Only some roles make PDFs, so these files are cached when the app requests them.
    globIgnores: ['**/requirePdfmake-*', '**/NotoSans_*'],
    runtimeCaching: [
      {
        urlPattern: /\/(requirePdfmake-\w+\.js|NotoSans_[\w.]+\.ttf)$/,
        handler: 'CacheFirst',
        options: { cacheName: 'pdf-renderer', expiration: { maxEntries: MAX_CACHED_PDF_FILES } },
      },
    ],
    // Files with a content hash come from the HTTP cache, so a first visit downloads them once.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [FILE_OR_HEALTH_URL],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('\n')}`);
}

async function compressFile(name: string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, name);
  const compressedBytes = await promisify(brotliCompress)(await readFile(filePath), {
    params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
  });
  await writeFile(`${filePath}.br`, compressedBytes);
}

async function main(): Promise<void> {
  const names = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressibleNames = names.filter((name) => COMPRESSIBLE_FILE.test(name));
  await Promise.all([generateServiceWorker(), ...compressibleNames.map(compressFile)]);
}

void main();
