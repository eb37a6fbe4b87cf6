// The parser and formatter for typed numbers. Neither uses Intl, whose data varies by phone.

type ParseFailure = 'empty' | 'notANumber' | 'tooManyDecimals' | 'tooLarge';

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; failure: ParseFailure };

/** Accepted notations, in order of precedence. Each captures the integer and fraction digits. */
const NOTATIONS = [
  // 1500.50 and .5
  /^(\d+|(?=\.\d))(?:\.(\d*))?$/,
  // 1,500.50 and 1 500.50
  /^([1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d*))?$/,
  // 1.500,50 and 1 500,50
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?$/,
  // 6,5 and 0,125. Elsewhere three digits after a comma could be a thousands group.
  /^(\d*),(\d{1,2})$/,
  /^(0),(\d+)$/,
];

/** Parses `text` into an integer count of 10^-fractionDigits. */
export function parseDecimal(text: string, fractionDigits: number): ParseResult<number> {
  const normalized = text.trim().replace(/\s+/g, ' ');
  if (normalized === '') return { ok: false, failure: 'empty' };

  const unsigned = normalized.replace(/^[-−+] ?/, '');
  const match = NOTATIONS.map((notation) => notation.exec(unsigned)).find(Boolean);
  if (!match) return { ok: false, failure: 'notANumber' };

  const [, integerPart, fractionPart = ''] = match;
  if (fractionPart.length > fractionDigits) return { ok: false, failure: 'tooManyDecimals' };

  const digits = `0${integerPart}${fractionPart.padEnd(fractionDigits, '0')}`.replace(/\D/g, '');
  const magnitude = Number(digits);
  if (!Number.isSafeInteger(magnitude)) return { ok: false, failure: 'tooLarge' };
  return { ok: true, value: /^[-−]/.test(normalized) ? 0 - magnitude : magnitude };
}

/** Formats an integer count of 10^-fractionDigits with thousands separators. */
export function formatFixedDecimal(value: number, fractionDigits: number): string {
  const digits = String(Math.abs(value)).padStart(fractionDigits + 1, '0');
  const pointIndex = digits.length - fractionDigits;
  const integerPart = digits.slice(0, pointIndex).replace(/\B(?=(\d{3})+$)/g, ',');
  const fractionPart = fractionDigits > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${value < 0 ? '−' : ''}${integerPart}${fractionPart}`;
}

/** Like `formatFixedDecimal`, without trailing zeros in the fraction. */
export function formatDecimal(value: number, fractionDigits = 0): string {
  const fixed = formatFixedDecimal(value, fractionDigits);
  return fractionDigits > 0 ? fixed.replace(/\.?0+$/, '') : fixed;
}
