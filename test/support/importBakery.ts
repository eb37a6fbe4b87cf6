import { splitIntoChunks } from '@loafbook/core/collections';
import type { ImportKind } from '@loafbook/core/imports/columns';
import { buildLayout, detectHeaderIndex } from '@loafbook/core/imports/layout';
import type { Answers, RowPlan } from '@loafbook/core/imports/plan';
import { createCustomerPlanner } from '@loafbook/core/imports/planCustomers';
import { createItemPlanner } from '@loafbook/core/imports/planItems';
import { readCsv } from '@loafbook/core/imports/readCsv';
import { assignCustomerId, assignItemId } from '@loafbook/core/imports/rowIds';
import { LIMITS } from '@loafbook/core/limits';
import type { Role } from '@loafbook/core/permissions';

import { TestBakery } from './testBakery';

interface ImportOptions {
  role?: Role;
  answers?: Answers;
}

export function readLayout(kind: ImportKind, csv: string) {
  const rows = readCsv(Buffer.from(csv));
  return buildLayout(kind, rows, detectHeaderIndex(rows), { selected: 'Ikeja', others: ['Yaba'] });
}

export function listProblemCodes(rows: RowPlan[]) {
  return rows.flatMap(({ problems }) => problems.map(({ code }) => code));
}

export class ImportBakery extends TestBakery {
  /** Plans `csv` against the role's books, saves the plan and returns it. */
  importCsv(kind: ImportKind, csv: string, { role = 'owner', answers = {} }: ImportOptions = {}) {
    const { outletId } = this;
    const layout = readLayout(kind, csv);
    const createPlanner = kind === 'items' ? createItemPlanner : createCustomerPlanner;
    const books = this.buildVisibleBooks(role);
    const planRow = createPlanner({
      books,
      member: this.getMember(role),
      outletId,
      layout,
      answers,
    });
    const rows = layout.rows.map((row) => planRow(row));
    const edits = rows.flatMap(({ edit }) => edit ?? []);
    for (const chunk of splitIntoChunks(edits, LIMITS.linesPerRecord)) {
      if (kind === 'items') {
        const lines = chunk.map((edit) => assignItemId(books, this.id, edit));
        this.submitRecord('item.import', { outletId, lines }, { role });
      } else {
        const lines = chunk.map((edit) => assignCustomerId(books, this.id, edit));
        this.submitRecord('customer.import', { lines }, { role });
      }
    }
    return rows;
  }
}
