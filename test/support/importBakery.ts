import { randomUUID } from 'node:crypto';

import type { ImportKind } from '@loafbook/core/imports/columns';
import { buildLayout, detectHeaderIndex } from '@loafbook/core/imports/layout';
import type { Answers, RowPlan } from '@loafbook/core/imports/plan';
import { createCustomerPlanner } from '@loafbook/core/imports/planCustomers';
import { createItemPlanner } from '@loafbook/core/imports/planItems';
import { readCsv } from '@loafbook/core/imports/readCsv';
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
    const subject = kind === 'items' ? 'item' : 'customer';
    const lines = rows.flatMap(({ edit }) =>
      edit ? { itemId: randomUUID(), customerId: randomUUID(), ...edit } : []
    );
    if (lines.length > 0) this.submitRecord(`${subject}.import`, { outletId, lines }, { role });
    return rows;
  }
}
