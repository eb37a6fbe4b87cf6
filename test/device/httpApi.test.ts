import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpApi } from '@/sync/httpApi';

test.each([
  ["a captive portal's page", 200, '<html>Log in to this Wi-Fi</html>', 'unreachable'],
  ["a proxy's 401", 401, 'Unauthorized', 'unreachable'],
  ["a proxy's 413", 413, '<html>Request Entity Too Large</html>', 'payload_too_large'],
  ["the API's 401", 401, '{"code":"invalid_token","message":"Expired"}', 'invalid_token'],
])('%s fails with the matching code', async (_description, status, body, code) => {
  const server = createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const api = createHttpApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, {});

  const pull = api.pullChanges({}, new AbortController().signal).finally(() => server.close());

  await expect(pull).rejects.toMatchObject({ code });
});
