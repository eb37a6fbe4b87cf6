// Field schemas shared by records and API requests.
import { z } from 'zod';

import { LIMITS } from './limits';
import { toMoney } from './money';
import { toQuantity } from './quantity';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate');
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const unitNameSchema = createTextSchema(LIMITS.unitNameLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const phoneSchema = createTextSchema(LIMITS.phoneLength);
export const reasonSchema = noteSchema.min(1);

export const instantSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso
  .date()
  .refine((day) => day >= '1970' && day < '3000', 'Year must be from 1970 to 2999');

export const moneySchema = z.int().min(0).max(LIMITS.money).transform(toMoney);
export const positiveMoneySchema = z.int().min(1).max(LIMITS.money).transform(toMoney);

export const quantitySchema = z.int().min(0).max(LIMITS.quantity).transform(toQuantity);
export const positiveQuantitySchema = z.int().min(1).max(LIMITS.quantity).transform(toQuantity);
export const quantityChangeSchema = z
  .int()
  .min(-LIMITS.quantity)
  .max(LIMITS.quantity)
  .refine((qty) => qty !== 0, 'Must not be zero')
  .transform(toQuantity);

export const unitsSchema = z.int().min(0).max(LIMITS.units);
export const positiveUnitsSchema = unitsSchema.min(1);

type ListSchema<Element extends z.ZodType> = z.ZodType<z.output<Element>[], z.input<Element>[]>;

/** Checks the length first. `z.array().max()` parses every element before it refuses a long list. */
export function createListSchema<Element extends z.ZodType>(
  elementSchema: Element,
  minLength: number,
  maxLength: number
): ListSchema<Element> {
  return z.array(z.any()).min(minLength).max(maxLength).pipe(z.array(elementSchema));
}

export function createLinesSchema<Line extends z.ZodType>(lineSchema: Line): ListSchema<Line> {
  return createListSchema(lineSchema, 1, LIMITS.linesPerRecord);
}

export function createUniqueItemLinesSchema<Line extends z.ZodType<{ itemId: string }>>(
  lineSchema: Line,
  { allowEmpty = false } = {}
): ListSchema<Line> {
  return createListSchema(lineSchema, allowEmpty ? 0 : 1, LIMITS.linesPerRecord).refine(
    (lines) => new Set(lines.map((line) => line.itemId)).size === lines.length,
    'Each itemId may appear only once'
  );
}

const MAX_DESCRIBED_ISSUES = 3;

/** Describes a failed parse as "lines.0.qty: Too small: expected number to be >=1". */
export function describeSchemaError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_DESCRIBED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
