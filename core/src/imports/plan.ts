// What an import would do with each row.
import type { Books } from '../books/books';
import { normalizeName } from '../search';
import type { ItemCategory } from '../stock/tables';
import type { Member } from '../team/tables';
import type { ImportField } from './columns';
import type { Layout } from './layout';
import type { DecimalMark } from './numbers';

export type ProblemCode =
  | 'missingName'
  | 'invalidText'
  | 'extraCells'
  | 'totalRow'
  | 'duplicateRow'
  | 'severalMatches'
  | 'notANumber'
  | 'tooLarge'
  | 'negative'
  | 'needsOwner'
  | 'needsManager'
  | 'archived'
  | 'categoryLocked'
  | 'unitMismatch'
  | 'unknownUnit'
  | 'missingUnitSize'
  | 'notInPieces'
  | 'notSold'
  | 'calculatedCost'
  | 'missingCost'
  | 'hasStockHistory'
  | 'hasDebtHistory'
  | 'invalidPhone'
  | 'phoneTaken'
  | 'sameName';

export interface Problem {
  code: ProblemCode;
  field: ImportField;
  /** The cell as the file has it. */
  value: string;
}

export const DEFAULT_UNITS = ['piece', 'kg', 'L'] as const;

/** The user's answers to what the file leaves open. */
export interface Answers {
  decimalMark?: DecimalMark;
  /** For a new item whose category cell is blank or another till's label. */
  category?: ItemCategory;
  /** Exceptions to `category`, by normalised label. */
  categoryByLabel?: ReadonlyMap<string, ItemCategory>;
  /** For a new material whose unit has no known size. */
  unit?: (typeof DEFAULT_UNITS)[number];
}

export interface Question {
  name: 'decimalMark' | 'category' | 'unit';
  /** The text that raised the question. */
  example: string;
}

export type RowAction = 'add' | 'update' | 'unchanged' | 'skip';

export interface RowPlan<Edit = unknown> {
  rowNumber: number;
  name: string;
  action: RowAction;
  /** The changed fields of an added or updated row. An added row has no id yet. */
  edit?: Edit;
  problems: Problem[];
  /** The answers that this row depends on, whether given or not. */
  questions: Question[];
}

export interface PlanContext {
  books: Books;
  member: Member;
  outletId: string;
  layout: Layout;
  answers: Answers;
}

export interface PlanSummary {
  counts: Record<RowAction, number>;
  /** The first occurrence of each question. */
  questions: Question[];
  /** Distinct category cells that name no category of ours. */
  categoryLabels: string[];
}

export function summarizePlan(rows: readonly RowPlan[]): PlanSummary {
  const counts = { add: 0, update: 0, unchanged: 0, skip: 0 };
  const questions = new Map<string, Question>();
  const labels = new Map<string, string>();
  for (const row of rows) {
    counts[row.action] += 1;
    for (const { name, example } of row.questions) {
      if (!questions.has(name)) questions.set(name, { name, example });
      if (name === 'category' && example) labels.set(normalizeName(example), example);
    }
  }
  return { counts, questions: [...questions.values()], categoryLabels: [...labels.values()] };
}
