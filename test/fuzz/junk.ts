// Generators of malformed input, and of small changes to valid input.
import { LIMITS } from '@loafbook/core/limits';
import fc from 'fast-check';

/** FUZZ_SCALE multiplies the runs of every property, and FAST_CHECK_SEED changes their values. */
export function scaleRuns(runCount: number) {
  // The default bias towards small values would dominate so few runs.
  return { numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1), unbiased: true };
}

const UNSTORABLE_TEXTS = ['a\0b', '\ud800'];
const SPECIAL_TEXTS = ['', ' ', '🍞', 'a\r\nb', '"', '\\', '%', '..', "'"];
const PROPERTY_NAMES = ['__proto__', 'constructor', 'toString', 'length'];
const NUMBER_TEXTS = ['0', '-1', '1.5', '1e400', 'NaN', 'Infinity', '9'.repeat(30)];
const DAYS = ['0000-01-01', '1970-01-01', '2026-02-30', '2026-03-18', '2999-12-31', '9999-12-31'];
const INSTANTS = DAYS.flatMap((day) => [`${day}T00:00:00.000Z`, `${day}T23:59:59-23:59`]);
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF',
];
const LONG_TEXTS = [LIMITS.nameLength, LIMITS.noteLength + 1, 20_000, LIMITS.recordDataLength].map(
  (length) => '₦'.repeat(length)
);

export const junkDay = fc.constantFrom(...DAYS);
export const junkInstant = fc.constantFrom(...INSTANTS);

export const junkText = fc.oneof(
  junkDay,
  junkInstant,
  { arbitrary: fc.constantFrom(...UNSTORABLE_TEXTS), weight: 2 },
  fc.string({ unit: 'binary' }),
  ...[SPECIAL_TEXTS, PROPERTY_NAMES, NUMBER_TEXTS, UNKNOWN_IDS, LONG_TEXTS].map((texts) =>
    fc.constantFrom(...texts)
  )
);

/** Text that is close to an amount or a quantity. */
export const numberLikeText = fc.string({
  unit: fc.constantFrom(...'0159., -−+₦Nke()/%\u00a0٣', '000', '999999999', 'kg', 'bag'),
});

const BOUNDARY_NUMBERS = [0, LIMITS.units, LIMITS.money, LIMITS.quantity, 2 ** 31, 2 ** 53];

export const junkNumber = fc.oneof(
  fc.constantFrom(...BOUNDARY_NUMBERS.flatMap((limit) => [limit, limit + 1, -limit])),
  fc.integer({ min: -1, max: 100 }),
  fc.double()
);

export const junkValue: fc.Arbitrary<unknown> = fc.oneof(
  junkText,
  junkNumber,
  fc.constantFrom(undefined, null, true, false, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 })
);

/** Describes a change to one field, without depending on the value that it will be applied to. */
export const mutation = fc.record({
  fieldIndex: fc.nat(),
  /** A value of the field's own type often passes validation, and so reaches the rules. */
  keepsType: fc.boolean(),
  value: junkValue,
  text: junkText,
  number: junkNumber,
  idIndex: fc.nat(),
  listLength: fc.constantFrom(0, 2, LIMITS.linesPerRecord + 1),
});

export type Mutation = typeof mutation extends fc.Arbitrary<infer Value> ? Value : never;

const UUID_PATTERN = /^[\da-f-]{36}$/;

function createReplacement(original: unknown, change: Mutation, knownIds: string[]) {
  if (!change.keepsType) return change.value;
  if (Array.isArray(original)) return Array(change.listLength).fill(original[0]);
  if (typeof original === 'number') return change.number;
  if (typeof original === 'string' && !UUID_PATTERN.test(original)) return change.text;
  return knownIds[change.idIndex % knownIds.length];
}

type Container = Record<string, unknown>;

function listFields(value: unknown): { container: Container; key: string }[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { container: value as Container, key },
    ...listFields(child),
  ]);
}

/** Returns a copy of `example` with one field, at any depth, replaced. The root counts as a field. */
export function applyMutation(example: unknown, change: Mutation, knownIds: string[]): unknown {
  const copy = structuredClone({ root: example });
  const fields = listFields(copy);
  const { container, key } = fields[change.fieldIndex % fields.length]!;
  container[key] = createReplacement(container[key], change, knownIds);
  return copy.root;
}
