import path from 'node:path';

import fc from 'fast-check';

import { encodeUrlPart } from './damagedRequests';
import { startFuzzServer, type FuzzServer } from './fuzzServer';
import { junkText, scaleRuns } from './junk';

/** It has an index.html, and needs no build. */
const WEB_DIRECTORY = path.resolve(__dirname, '../../mobile/public');

let server: FuzzServer;

beforeAll(async () => {
  server = await startFuzzServer(WEB_DIRECTORY);
});
afterAll(() => server.close());

it('has no fault on a request for a file with a junk path or junk headers', async () => {
  const segments = fc.oneof(
    fc.constantFrom('index.html', '%', '..%2f'),
    junkText.map(encodeUrlPart)
  );
  const headerSets = fc.dictionary(
    fc.constantFrom('accept', 'accept-encoding', 'range', 'if-match', 'if-modified-since'),
    fc.oneof(fc.string(), fc.constantFrom('text/html', 'br', 'bytes=999999-', 'bytes=5-1'))
  );

  const property = fc.asyncProperty(segments, headerSets, async (segment, headers) => {
    const response = await fetch(`${server.url}/${segment}`, { headers, redirect: 'manual' });
    await response.arrayBuffer();

    expect(server.takeLoggedErrors()).toEqual([]);
    expect(response.status).toBeLessThan(500);
  });
  await fc.assert(property, scaleRuns(100));
});
