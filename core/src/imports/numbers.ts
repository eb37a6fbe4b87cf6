// Decides what a point or a comma means in a file's numbers.
import type { ImportField } from './columns';
import type { Layout } from './layout';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const MONEY_FIELDS: ImportField[] = [
  'cost',
  'retailPrice',
  'wholesalePrice',
  'creditLimit',
  'debt',
];
const QUANTITY_FIELDS: ImportField[] = ['unitSize', 'reorderLevel', 'stock'];

const MAX_NUMBER_LENGTH = 80;
/** 1.500 and 1,500 are each either 1500 or 1.5. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface NumberParts {
  /** A sign or a currency. */
  prefix: string;
  digits: string;
  /** A unit or a currency. */
  suffix: string;
}

export function splitNumber(text: string): NumberParts | undefined {
  if (text.length > MAX_NUMBER_LENGTH) return undefined;
  const signedText = text.normalize('NFKC').replace(/^\((.*)\)$/, '-$1');
  const match = /^([^\d.,]*)([\d.,'’ ]*\d)\.?(\D*)$/.exec(signedText);
  if (!match) return undefined;
  const [prefix, digits, suffix] = match.slice(1) as [string, string, string];
  return { prefix: prefix.trim(), digits: digits.replace(/['’]/g, ' '), suffix: suffix.trim() };
}

export function isAmbiguousNumber(digits: string): boolean {
  return AMBIGUOUS_DIGITS.test(digits);
}

/** Rewrites ambiguous `digits` without grouping and with a decimal point. */
export function applyDecimalMark(digits: string, mark: DecimalMark): string {
  return mark === 'point' ? digits.replace(',', '') : digits.replace('.', '').replace(',', '.');
}

/** A formula leaves more decimals than money or a quantity can hold. */
export function roundDigits(digits: string, fractionDigits: number): string {
  return /^\d+[.,]\d+$/.test(digits)
    ? Number(digits.replace(',', '.')).toFixed(fractionDigits)
    : digits;
}

function findImpliedMark(digits: string, isMoney: boolean): DecimalMark | undefined {
  if (isAmbiguousNumber(digits)) return isMoney && digits.includes(',') ? 'point' : undefined;
  const separators = digits.replace(/[^.,]/g, '');
  if (separators === '') return undefined;
  const isGroupingOnly = separators.at(-1) === separators.at(-2);
  return separators.endsWith('.') === isGroupingOnly ? 'comma' : 'point';
}

/** Returns the mark on which all of the file's unambiguous numbers agree. */
export function inferDecimalMark({ rows, mapping }: Layout): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const field of [...MONEY_FIELDS, ...QUANTITY_FIELDS]) {
    const index = mapping[field];
    if (typeof index !== 'number') continue;
    for (const { cells } of rows) {
      const cell = cells[index];
      const parts = typeof cell === 'string' ? splitNumber(cell) : undefined;
      const mark = parts && findImpliedMark(parts.digits, MONEY_FIELDS.includes(field));
      if (mark) marks.add(mark);
    }
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}
