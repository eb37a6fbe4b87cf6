import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ADDRESS_RATE_LIMIT } from '@loafbook/server/accounts/routes';

import { HttpClient } from '../../dev/api/httpClient';
import { createStockedBakery } from '../support/stockedBakery';
import { startServerOnStore, startTestServer, type TestServer } from '../support/testServer';

const INDEX_HTML = '<!doctype html><title>Loafbook</title>';
const PAGE_LOAD = { headers: { Accept: 'text/html,*/*' } };

let server: TestServer;
let webDirectory: string;

const fetchPath = (url: string, options?: RequestInit) => fetch(server.url + url, options);

beforeAll(async () => {
  webDirectory = mkdtempSync(path.join(tmpdir(), 'loafbook-web-'));
  mkdirSync(path.join(webDirectory, '_expo/static'), { recursive: true });
  writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(webDirectory, '_expo/static/entry-1a2b.js'), 'start();');
  server = await startTestServer({ webDirectory });
});
afterAll(async () => {
  await server.close();
  rmSync(webDirectory, { recursive: true });
});

describe('the web build', () => {
  it.each(['/', '/stock/items?tab=1.5', '/reports', '/reports/profit'])(
    'answers a page load of %s',
    async (url) => {
      const response = await fetchPath(url, PAGE_LOAD);
      expect([response.status, await response.text()]).toEqual([200, INDEX_HTML]);
      expect(response.headers.get('Cache-Control')).toBe('no-cache');
    }
  );

  it('lets browsers cache files that have a content hash', async () => {
    const response = await fetchPath('/_expo/static/entry-1a2b.js');
    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  it('leaves /health to the API, even for a browser', async () => {
    expect(await (await fetchPath('/health', PAGE_LOAD)).json()).toEqual({ status: 'ok' });
  });
});

describe('errors', () => {
  const postText = (body: string) => ({
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });

  it.each([
    ['an API call without a token', '/reports/profit', {}, 401, 'invalid_token'],
    ['an unknown route', '/unknown', {}, 404, 'not_found'],
    ['a missing file', '/_expo/static/missing.js', PAGE_LOAD, 404, 'not_found'],
    ['a malformed URL', '/%zz', {}, 400, 'invalid_request'],
    ['malformed JSON', '/auth/sign-in', postText('{'), 400, 'invalid_request'],
    ['an oversized body', '/auth/sign-in', postText(' '.repeat(20_000)), 413, 'payload_too_large'],
  ])('answers %s with a code and a message', async (_description, url, options, status, code) => {
    const response = await fetchPath(url, options);
    expect(await response.json()).toEqual({ code, message: expect.any(String) });
    expect(response.status).toBe(status);
  });

  it('limits sign-in requests per address', async () => {
    const limit = jest.replaceProperty(ADDRESS_RATE_LIMIT, 'max', 1);
    const limitedServer = await startServerOnStore(server.store);
    limit.restore();
    const client = new HttpClient(limitedServer.url);
    await client.post('/auth/sign-in', { email: 'first@example.com' });

    const request = client.post('/auth/sign-in', { email: 'second@example.com' });
    await expect(request.finally(limitedServer.close)).rejects.toThrow('429 rate_limited');
  });
});

it('compresses a pull and forbids caching it', async () => {
  const { owner } = await createStockedBakery(server);
  const { headers } = await fetchPath('/sync', {
    headers: { ...owner.headers, 'Accept-Encoding': 'gzip' },
  });
  expect([headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual([
    'gzip',
    'no-store',
  ]);
});

it("allows the app's headers from another origin", async () => {
  const response = await fetchPath('/sync/push', {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization,x-bakery-id',
    },
  });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,x-bakery-id',
  });
});
