// What differs between importing items and importing customers.
import type { ImportKind } from '@loafbook/core/imports/columns';
import type { CustomerEdit } from '@loafbook/core/imports/importCustomers';
import type { ItemEdit } from '@loafbook/core/imports/importItems';
import { CUSTOMER_TEMPLATE, ITEM_TEMPLATE, type TextTable } from '@loafbook/core/imports/ownFiles';
import type { PlanContext, RowPlan } from '@loafbook/core/imports/plan';
import { createCustomerPlanner } from '@loafbook/core/imports/planCustomers';
import { createItemPlanner } from '@loafbook/core/imports/planItems';
import { assignCustomerId, assignItemId } from '@loafbook/core/imports/rowIds';
import type { TableRow } from '@loafbook/core/imports/table';

import { getBooks } from '@/state/books';
import { submitRecord, type SubmitResult } from '@/state/records';
import { getWorkspace } from '@/state/workspace';

export type Edit = ItemEdit & CustomerEdit;

interface Importer {
  template: TextTable;
  createPlanner: (context: PlanContext) => (row: TableRow) => RowPlan<Edit>;
  submitBatch: (edits: Edit[], outletId: string) => Promise<SubmitResult>;
}

function getBakeryId(): string {
  return getWorkspace().identity.bakeryId;
}

export const IMPORTERS: Record<ImportKind, Importer> = {
  items: {
    template: ITEM_TEMPLATE,
    createPlanner: createItemPlanner,
    submitBatch: (edits, outletId) =>
      submitRecord('item.import', {
        outletId,
        lines: edits.map((edit) => assignItemId(getBooks(), getBakeryId(), edit)),
      }),
  },
  customers: {
    template: CUSTOMER_TEMPLATE,
    createPlanner: createCustomerPlanner,
    submitBatch: (edits) =>
      submitRecord('customer.import', {
        lines: edits.map((edit) => assignCustomerId(getBooks(), getBakeryId(), edit)),
      }),
  },
};
