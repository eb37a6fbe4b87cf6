// Receipt numbers such as "K7M2QX-0042": a random prefix per queue, then a gapless counter.
import { RECEIPT_PREFIX_LENGTH } from '@loafbook/core/sales/receiptNumber';
import { z } from 'zod';

// Crockford's base 32 omits the letters that are misread as digits.
const PREFIX_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const receiptSeriesSchema = z.object({ prefix: z.string(), lastNumber: z.int() });
export type ReceiptSeries = z.output<typeof receiptSeriesSchema>;

/** A prefix has 30 bits: among 100 series, the chance of a shared one is 1 in 200,000. */
export function createReceiptSeries(id: string): ReceiptSeries {
  // The start of an id is its time.
  const randomBits = Number.parseInt(id.slice(-8), 16);
  const characters = Array.from({ length: RECEIPT_PREFIX_LENGTH }, (_, index) =>
    PREFIX_ALPHABET.charAt((randomBits >>> (5 * index)) % PREFIX_ALPHABET.length)
  );
  return { prefix: characters.join(''), lastNumber: 0 };
}

export function advanceReceiptSeries({ prefix, lastNumber }: ReceiptSeries): ReceiptSeries {
  return { prefix, lastNumber: lastNumber + 1 };
}
