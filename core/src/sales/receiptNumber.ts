// Receipt numbers such as "K7M2QX-0042": the prefix of a series, then its counter.
export const RECEIPT_PREFIX_LENGTH = 6;
const COUNTER_DIGITS = 4;
const TYPED_NUMBER_PATTERN = new RegExp(`^(\\w{${RECEIPT_PREFIX_LENGTH}})?(\\d{1,9})$`);

interface ReceiptFilter {
  receiptNumber?: string;
  receiptCounter?: string;
}

function formatCounter(counter: number): string {
  return String(counter).padStart(COUNTER_DIGITS, '0');
}

export function formatReceiptNumber(prefix: string, counter: number): string {
  return `${prefix}-${formatCounter(counter)}`;
}

export function getReceiptCounter(receiptNumber: string | null): string | null {
  return receiptNumber?.match(/\d+$/)?.[0] ?? null;
}

/**
 * Reads a whole number or only its counter, ignoring case, separators and leading zeros. Blank
 * `text` matches every sale. Returns null if `text` is neither.
 */
export function parseReceiptQuery(text: string): ReceiptFilter | null {
  if (text.trim() === '') return {};
  // A prefix has no O, I or L, so these are misread digits.
  const characters = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const match = TYPED_NUMBER_PATTERN.exec(characters);
  if (!match) return null;
  const [, prefix, digits] = match;
  const counter = Number(digits);
  return prefix
    ? { receiptNumber: formatReceiptNumber(prefix, counter) }
    : { receiptCounter: formatCounter(counter) };
}
