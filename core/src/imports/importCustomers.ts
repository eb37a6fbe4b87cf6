import { z } from 'zod';

import { saveCustomer } from '../customers/saveCustomer';
import type { Customer } from '../customers/tables';
import { defineRecord } from '../records/recordDefinition';
import { createLinesSchema } from '../schemas';

export type CustomerEdit = Partial<z.output<typeof saveCustomer.schema>>;

export function hasLedgerHistory({ openingBalance, balance, purchaseCount }: Customer): boolean {
  return openingBalance > 0 || balance > 0 || purchaseCount > 0;
}

/** A batch of `customer.save`, so that a long file does not queue a record per row. */
export const importCustomers = defineRecord({
  permission: saveCustomer.permission,
  schema: z.object({
    lines: createLinesSchema(saveCustomer.schema).refine(
      (lines) => new Set(lines.map((line) => line.customerId)).size === lines.length,
      'Each customerId may appear only once'
    ),
  }),

  checkAndMove(context, { lines }) {
    for (const edit of lines) saveCustomer.checkAndMove(context, edit);
  },
});
