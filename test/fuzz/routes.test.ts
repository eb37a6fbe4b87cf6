// Sends damaged copies of a valid request to every route.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { Database } from '@loafbook/server/postgres/database';
import fc from 'fast-check';
import type { FastifyInstance } from 'fastify';

import { createBaseBakery, type BaseBakery } from '../permissions/baseBakery';
import { ROUTE_POLICIES } from '../permissions/modules';
import { createDamagedRequests, type ExampleRequest } from './damagedRequests';
import { listKnownIds, startFuzzServer, type FuzzServer } from './fuzzServer';
import { scaleRuns } from './junk';

/** Every change to a bakery's rows advances its sequence. */
const WRITE_COUNTS_QUERY = `SELECT
  (SELECT sum(sequence) FROM bakery_head) AS sequences,
  (SELECT count(*) FROM record) AS records,
  (SELECT count(*) FROM session) AS sessions,
  (SELECT count(*) FROM invite) AS invites`;

const registeredRoutes: string[] = [];
const latestRequests = new Map<string, ExampleRequest>();
let app: FastifyInstance;
let server: FuzzServer;
let database: Database;
let bakery: BaseBakery;

function observeServer(message: unknown) {
  app = (message as { fastify: FastifyInstance }).fastify;
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && method !== 'OPTIONS') registeredRoutes.push(`${method} ${url}`);
  });
  app.addHook('preHandler', async ({ method, routeOptions, params, query, headers, body }) => {
    const path = routeOptions.url;
    const request = { method, path, params, query, headers, body } as ExampleRequest;
    latestRequests.set(`${method} ${path}`, request);
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', observeServer);
  server = await startFuzzServer();
  unsubscribe('fastify.initialization', observeServer);
  database = new Database(server.database.url, () => undefined);
  bakery = await createBaseBakery(server);
});
afterAll(async () => {
  await database.pool.end();
  await server.close();
});

it('has an example request for every registered route', () => {
  expect(Object.keys(ROUTE_POLICIES)).toEqual(expect.arrayContaining(registeredRoutes));
});

it.each(Object.entries(ROUTE_POLICIES))(
  '%s has no fault on a damaged request, and writes nothing if it refuses one',
  async (routeName, { sendRequest }) => {
    await sendRequest(bakery.actors.owner, bakery);
    const requests = createDamagedRequests(latestRequests.get(routeName)!, listKnownIds(bakery));
    let writeCounts = await database.query(WRITE_COUNTS_QUERY);

    const property = fc.asyncProperty(requests, async (request) => {
      const previousWriteCounts = writeCounts;
      const response = await app.inject(request);
      writeCounts = await database.query(WRITE_COUNTS_QUERY);

      expect(server.takeLoggedErrors()).toEqual([]);
      expect(response.statusCode).toBeLessThan(500);
      if (response.statusCode < 400) return;
      expect(response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
      expect(writeCounts).toEqual(previousWriteCounts);
    });
    await fc.assert(property, scaleRuns(20));
  }
);
