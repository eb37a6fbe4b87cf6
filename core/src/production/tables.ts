import { allowPermission, restrictFields, type TableDefinition } from '../books/tableDefinition';
import type { Day, Instant } from '../calendar';
import type { Money } from '../money';
import type { Ingredient } from '../recipes/tables';

/** The board's columns, in order. */
export const BOARD_STAGES = ['mixing', 'baking', 'packaging', 'ready'] as const;
export type BoardStage = (typeof BOARD_STAGES)[number];
export type RunStage = BoardStage | 'cancelled';

/** Its `id` is that of the record that started it. */
export interface ProductionRun {
  id: string;
  recipeId: string;
  outletId: string;
  batches: number;
  /** The day of the bake plan that it was started for. */
  plannedDay: Day | null;
  /** The scaled ingredients, frozen at the start. */
  inputs: Ingredient[];
  stage: RunStage;
  stageChangedAt: Instant;
  startedBy: string;
  startedAt: Instant;
  packedBy: string | null;
  packedAt: Instant | null;
  finishedAt: Instant | null;
  costTotal?: Money;
}

export interface RunOutput {
  id: string;
  runId: string;
  productItemId: string;
  expected: number;
  actual: number | null;
  /** This product's part of the run's `costTotal`. */
  costShare?: Money;
  ordinal: number;
}

const productionRun: TableDefinition<ProductionRun> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'finishedAt', days: 14, maxRows: 100 },
  isVisible: allowPermission('runProduction'),
  getHiddenFields: restrictFields('readFinance', ['costTotal']),
};

const runOutput: TableDefinition<RunOutput> = {
  isAppendOnly: false,
  retention: { type: 'withParent', parentKind: 'productionRun', parentIdField: 'runId' },
  isVisible: allowPermission('runProduction'),
  getHiddenFields: restrictFields('readFinance', ['costShare']),
};

export const productionTables = { productionRun, runOutput };
