// Generates copies of a valid request in which one part is malformed or oversized.
import { HISTORIES } from '@loafbook/core/history/kinds';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';

import {
  applyMutation,
  junkDay,
  junkInstant,
  junkNumber,
  junkText,
  junkValue,
  mutation,
} from './junk';

export interface ExampleRequest {
  method: 'GET' | 'POST';
  /** As registered, such as /items/:itemId. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string | string[]>;
  headers: Record<string, string>;
  body?: object;
}

type Damage = Partial<Pick<ExampleRequest, 'params' | 'query' | 'headers'>> & {
  payload?: string | Buffer;
};

/** Optional fields, which the examples leave out. */
const QUERY_FIELDS = 'since wait oldestQueuedId from to day cursor id outletId'.split(' ');
const BODY_FIELDS = 'memberName outletId pushOnly previousRecordId atomic'.split(' ');
const HEADER_NAMES = [
  'authorization',
  'x-bakery-id',
  'x-forwarded-for',
  'content-type',
  'content-length',
  'content-encoding',
  'accept',
  'accept-encoding',
  'origin',
];
const OVERSIZED_PAYLOAD = ' '.repeat(4 * 1024 * 1024 + 1);
const DEEP_PAYLOAD = '['.repeat(8000) + ']'.repeat(8000);

/** A time, any tie-breakers and an id. */
const historyCursor = fc
  .tuple(fc.oneof(junkDay, junkInstant), fc.array(junkNumber, { maxLength: 2 }), fc.uuid())
  .map((parts) => parts.flat().join('_'));

/** Replaces an unpaired surrogate, which a URL cannot hold. */
export function encodeUrlPart(text: string) {
  return encodeURIComponent(Buffer.from(text).toString());
}

function buildRequest(example: ExampleRequest, damage: Damage): InjectOptions {
  const params = { ...example.params, ...damage.params };
  const path = example.path.replace(/:(\w+)/g, (_match, name) => encodeUrlPart(params[name]!));
  const queryParts = Object.entries({ ...example.query, ...damage.query }).flatMap(
    ([name, values]) => [values].flat().map((value) => `${name}=${encodeUrlPart(value)}`)
  );
  const keptHeaders = Object.entries(example.headers).filter(([name]) =>
    ['authorization', 'x-bakery-id', 'content-type'].includes(name)
  );
  return {
    method: example.method,
    url: `${path}?${queryParts.join('&')}`,
    headers: { ...Object.fromEntries(keptHeaders), ...damage.headers },
    payload: 'payload' in damage ? damage.payload : JSON.stringify(example.body),
  };
}

/** Generates an object that has one of `names` as its only key. */
function createField<Value>(names: string[], values: fc.Arbitrary<Value>) {
  return fc.dictionary(fc.constantFrom(...names), values, { minKeys: 1, maxKeys: 1 });
}

function listUrlDamages({ path, params, query }: ExampleRequest): fc.Arbitrary<Damage>[] {
  const history = Object.entries(HISTORIES).find(([kind]) => path === `/history/${kind}`)?.[1];
  const names = [...Object.keys(query), ...QUERY_FIELDS, ...Object.keys(history?.filters ?? {})];
  const values = fc.oneof({ arbitrary: junkText, weight: 5 }, fc.tuple(junkText, junkText));
  return [
    fc.record({ query: createField(names, values) }),
    fc.record({ query: createField(['from', 'to', 'day'], junkDay) }),
    ...(history ? [fc.record({ query: createField(['cursor'], historyCursor) })] : []),
    ...Object.keys(params).map((name) => fc.record({ params: createField([name], junkText) })),
  ];
}

function listBodyDamages({ body }: ExampleRequest, knownIds: string[]): fc.Arbitrary<Damage>[] {
  const json = JSON.stringify(body);
  const payloads: fc.Arbitrary<string | Buffer>[] = [
    mutation.map((change) => JSON.stringify(applyMutation(body, change, knownIds))),
    createField([...Object.keys(body!), ...BODY_FIELDS], junkValue).map((field) =>
      JSON.stringify({ ...body, ...field })
    ),
    fc.oneof(
      fc.nat(json.length - 1).map((length) => json.slice(0, length)),
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      fc.constantFrom(DEEP_PAYLOAD, OVERSIZED_PAYLOAD)
    ),
  ];
  return payloads.map((payload) => fc.record({ payload }));
}

export function createDamagedRequests(example: ExampleRequest, knownIds: string[]) {
  const headerValues = fc.oneof(fc.string(), fc.constantFrom('Bearer x', 'text/plain', '-1', '1'));
  const damages = example.body ? listBodyDamages(example, knownIds) : listUrlDamages(example);
  return fc
    .oneof(fc.record({ headers: createField(HEADER_NAMES, headerValues) }), ...damages)
    .map((damage) => buildRequest(example, damage));
}
