import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ADDRESS_RATE_LIMIT } from '@loafbook/server/accounts/routes';

import { generateEmail } from '../../dev/api/accounts';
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

  it('sends the page with security headers', async () => {
    const { headers } = await fetchPath('/till', PAGE_LOAD);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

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
});

describe('a limit of one sign-in request per address', () => {
  /** Returns the status of one request for each X-Forwarded-For value. */
  async function requestCodes(addresses: string[], trustedProxies?: string) {
    const limit = jest.replaceProperty(ADDRESS_RATE_LIMIT, 'max', 1);
    const limitedServer = await startServerOnStore(server.store, { trustedProxies });
    limit.restore();
    const statuses: number[] = [];
    for (const address of addresses) {
      const response = await fetch(`${limitedServer.url}/auth/sign-in`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': address },
        body: JSON.stringify({ email: generateEmail() }),
      });
      statuses.push(response.status);
    }
    await limitedServer.close();
    return statuses;
  }

  it('ignores X-Forwarded-For by default', async () => {
    expect(await requestCodes(['192.0.2.1', '192.0.2.2'])).toEqual([202, 429]);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];
    expect(await requestCodes(addresses, '127.0.0.1')).toEqual([202, 202, 429]);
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
