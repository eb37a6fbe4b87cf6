import type { RowKind } from '@loafbook/core/books/tables';
import { TOTAL_KINDS } from '@loafbook/core/finance/totals';

/** The kinds that can be recomputed from the ledger. No other row refers to them. */
export const CACHE_KINDS: ReadonlySet<RowKind> = new Set(['stockLevel', ...TOTAL_KINDS]);
