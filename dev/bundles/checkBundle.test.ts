import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundle } from './checkBundle';

const BUNDLE = { directory: 'server/dist', entryModule: 'server/src/main.ts' };
let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'loafbook-bundle-'));
  mkdirSync(path.join(projectRoot, BUNDLE.directory), { recursive: true });
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

function writeScript(name: string, sources?: string[]) {
  const scriptPath = path.join(projectRoot, BUNDLE.directory, name);
  writeFileSync(scriptPath, '');
  if (sources) writeFileSync(`${scriptPath}.map`, JSON.stringify({ sources }));
}

test('accepts a dependency that has a dev directory of its own', () => {
  writeScript('main.js', ['../src/main.ts', '../../node_modules/library/dev/index.js']);
  expect(checkBundle(BUNDLE, projectRoot)).toBe(2);
});

test.each(['../../dev/mailCatcher.ts', '/test/support/testServer.ts'])(
  'rejects %s in any chunk',
  (source) => {
    writeScript('main.js', ['../src/main.ts']);
    writeScript('chunk.js', [source]);
    expect(() => checkBundle(BUNDLE, projectRoot)).toThrow('contains tooling modules');
  }
);

test('fails if a script has no source map', () => {
  writeScript('main.js');
  expect(() => checkBundle(BUNDLE, projectRoot)).toThrow('has no source map');
});

test('fails if there is nothing to inspect', () => {
  expect(() => checkBundle(BUNDLE, projectRoot)).toThrow('No bundle in server/dist');
});
