import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import { MemberClient } from '../../dev/api/memberClient';
import { startTestServer, type TestServer } from '../support/testServer';
import { createFullBakery, type FullBakery } from './fullBakery';
import { findLeakedMarkers } from './markers';
import { ROUTE_POLICIES } from './modules';
import { ALL_ROLES } from './policy';

const ROUTES = Object.entries(ROUTE_POLICIES).map(([name, policy]) => ({ name, ...policy }));
const BAKERY_ROUTES = ROUTES.filter(({ roles }) => roles !== 'anyAccount');
const CASES = ROUTES.flatMap(({ roles, ...route }) =>
  ALL_ROLES.map((role) => ({
    ...route,
    role,
    isAllowed: roles === 'anyAccount' || roles.includes(role),
  }))
);

const registeredRoutes: string[] = [];
let server: TestServer;
let bakery: FullBakery;

function collectRoutes(message: unknown) {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives HEAD from GET, and OPTIONS is the CORS preflight.
    if (method !== 'HEAD' && method !== 'OPTIONS') registeredRoutes.push(`${method} ${url}`);
  });
}

/** Builds an actor that names the bakery in X-Bakery-Id and authenticates with `token`. */
function createActorWithToken(token: string) {
  const client = new MemberClient(server.url, { ...bakery.owner.identity, token });
  return { ...bakery.actors.owner, client };
}

beforeAll(async () => {
  subscribe('fastify.initialization', collectRoutes);
  server = await startTestServer();
  unsubscribe('fastify.initialization', collectRoutes);
  bakery = await createFullBakery(server);
});
afterAll(() => server.close());

it('has a policy in test/permissions/modules for every route', () => {
  expect(Object.keys(ROUTE_POLICIES).sort()).toEqual(registeredRoutes.sort());
});

it.each(CASES.filter(({ isAllowed }) => isAllowed))(
  "$name answers role $role without another role's marker",
  async ({ sendRequest, role }) => {
    expect(findLeakedMarkers(role, await sendRequest(bakery.actors[role], bakery))).toEqual([]);
  }
);

it.each(CASES.filter(({ isAllowed }) => !isAllowed))(
  '$name refuses role $role',
  async ({ sendRequest, role }) => {
    await expect(sendRequest(bakery.actors[role], bakery)).rejects.toThrow('403 forbidden');
  }
);

it.each(BAKERY_ROUTES)('$name refuses an unknown token', async ({ sendRequest }) => {
  const request = sendRequest(createActorWithToken('unknown'), bakery);
  await expect(request).rejects.toThrow('401 invalid_token');
});

it.each(BAKERY_ROUTES)("$name refuses another bakery's Owner", async ({ sendRequest }) => {
  const { owner } = await createBakery(server);
  const request = sendRequest(createActorWithToken(owner.identity.token), bakery);
  await expect(request).rejects.toThrow('403 not_a_member');
});

// A deactivated member's device may still deliver the records in its queue.
it.each(BAKERY_ROUTES.filter(({ name }) => name !== 'POST /sync/push'))(
  '$name refuses a deactivated Owner',
  async ({ sendRequest }) => {
    const { memberId, token } = (await inviteMember(server, bakery.owner, 'owner')).identity;
    await bakery.owner.saveRecord('member.update', { memberId, active: false });
    const request = sendRequest(createActorWithToken(token), bakery);
    await expect(request).rejects.toThrow('403 not_a_member');
  }
);
