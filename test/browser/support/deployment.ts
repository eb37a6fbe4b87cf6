// A server on the worker's database with its own copy of the web build, which a test can replace.
import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Store } from '@loafbook/server/store/store';

import { startServerOnStore } from '../../support/testServer';
import { WEB_DIRECTORY } from './fixtures';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export async function startDeployment(store: Store) {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'loafbook-web-'));
  await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
  const server = await startServerOnStore(store, { webDirectory });

  async function replaceInFile(name: string, pattern: RegExp, replacement: string) {
    const filePath = path.join(webDirectory, name);
    const text = await readFile(filePath, 'utf8');
    if (!pattern.test(text)) throw new Error(`${name} does not match ${pattern}`);
    // The rename is atomic, so a concurrent request cannot read a partly written file.
    await writeFile(`${filePath}.new`, text.replace(pattern, replacement));
    await rename(`${filePath}.new`, filePath);
  }

  /** A new `revision` makes browsers install the worker, which downloads index.html again. */
  function deployServiceWorker(revision: string) {
    return replaceInFile('service-worker.js', /(?<="index\.html",revision:")[^"]+/, revision);
  }

  return {
    ...server,
    deployServiceWorker,
    /** Deploys a version that differs only in the page's title. */
    async deployVersion(title: string) {
      await replaceInFile('index.html', /(?<=<title>)[^<]+/, title);
      await deployServiceWorker(title);
    },
    removeFile: (name: string) => rm(path.join(webDirectory, name)),
    restoreFile: (name: string) =>
      cp(path.join(WEB_DIRECTORY, name), path.join(webDirectory, name)),
    async close() {
      await server.close();
      await rm(webDirectory, { recursive: true });
    },
  };
}
