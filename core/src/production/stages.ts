import type { Books } from '../books/books';
import type { BoardStage, ProductionRun, RunStage } from './tables';

export const STAGES_IN_PROGRESS = ['mixing', 'baking', 'packaging'] as const;

const NEXT_STAGES = {
  mixing: 'baking',
  baking: 'packaging',
  packaging: 'ready',
  ready: null,
  cancelled: null,
} as const;

export function getNextStage(stage: RunStage): Exclude<BoardStage, 'mixing'> | null {
  return NEXT_STAGES[stage];
}

export function listRunsInProgress(books: Books): ProductionRun[] {
  return STAGES_IN_PROGRESS.flatMap((stage) => books.findRows('productionRun', 'stage', stage));
}

/** Lists the runs whose cost has left materials and not yet entered finished goods. */
export function listUnpackedRuns(books: Books): ProductionRun[] {
  return listRunsInProgress(books).filter((run) => run.packedAt === null);
}
