// Schemas that turn the text of a form field into a value, with errors worded for the user.
import { parseDecimal, type ParseResult } from '@loafbook/core/decimal';
import { LIMITS } from '@loafbook/core/limits';
import { formatAmount, parseMoney, type Money } from '@loafbook/core/money';
import { parseQuantity, type Quantity } from '@loafbook/core/quantity';
import { z } from 'zod';

import { i18next } from '@/i18n';

export type FieldSchema<Value> = z.ZodType<Value, string>;

interface NumberOptions {
  allowZero?: boolean;
}

function createNumberField<Value extends number>(
  kind: 'money' | 'quantity' | 'units',
  parseText: (text: string) => ParseResult<Value>,
  { allowZero = false }: NumberOptions = {}
): FieldSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.ok) context.addIssue(i18next.t(`forms.${kind}.${result.failure}`));
    else if (result.value < 0) context.addIssue(i18next.t('forms.negative'));
    else if (result.value === 0 && !allowZero) context.addIssue(i18next.t('forms.zero'));
    else return result.value;
    return z.NEVER;
  });
}

function parseUnits(text: string): ParseResult<number> {
  const result = parseDecimal(text, 0);
  return result.ok && result.value > LIMITS.units ? { ok: false, failure: 'tooLarge' } : result;
}

export function createMoneyField(options?: NumberOptions): FieldSchema<Money> {
  return createNumberField('money', parseMoney, options);
}

/** Returns the text that prefills a money field. An unknown amount leaves it blank. */
export function formatMoneyField(amount: Money | null = null): string {
  return amount === null ? '' : formatAmount(amount);
}

/** Reads a count of a unit that holds `unitSize`. */
export function createQuantityField(
  unitSize: Quantity,
  options?: NumberOptions
): FieldSchema<Quantity> {
  return createNumberField('quantity', (text) => parseQuantity(text, unitSize), options);
}

export function createUnitsField(options?: NumberOptions): FieldSchema<number> {
  return createNumberField('units', parseUnits, options);
}

export function createPercentField(max = 100): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text.replace(/\s*%\s*$/, ''), 0);
    if (result.ok && result.value >= 0 && result.value <= max) return result.value;
    context.addIssue(i18next.t('forms.percent', { max }));
    return z.NEVER;
  });
}

export function createMarginField(): FieldSchema<number> {
  return createPercentField(LIMITS.marginPercent);
}

export function createTextField(maxLength: number = LIMITS.nameLength): FieldSchema<string> {
  return z
    .string()
    .trim()
    .min(1, i18next.t('forms.required'))
    .max(maxLength, i18next.t('forms.tooLong', { maxLength }));
}

/** Reads a blank field as null. */
export function allowBlank<Value>(field: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

/**
 * Parses one field inside a form-level transform, for a field whose schema depends on another
 * field. A failure is reported at `path` and fails the whole form.
 */
export function parseDependentField<Value>(
  field: FieldSchema<Value>,
  text: string,
  context: z.RefinementCtx,
  path: (string | number)[]
): Value {
  const result = field.safeParse(text);
  if (result.success) return result.data;
  for (const { message } of result.error.issues)
    context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}
