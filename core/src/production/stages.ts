import type { Books } from '../books/books';
import { DAY_MS, toInstant, type Instant } from '../calendar';
import { sortBy } from '../collections';
import type { BoardStage, ProductionRun, RunStage } from './tables';

const STAGES_IN_PROGRESS = ['mixing', 'baking', 'packaging'] as const;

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

/** Lists a stage's runs, longest waiting first. Finished runs are newest first and stay a day. */
export function listBoardRuns(books: Books, stage: BoardStage, now: Instant): ProductionRun[] {
  const runs = sortBy(books.findRows('productionRun', 'stage', stage), (run) => run.stageChangedAt);
  if (stage !== 'ready') return runs;
  const cutoff = toInstant(Date.parse(now) - DAY_MS);
  return runs.filter((run) => run.stageChangedAt > cutoff).reverse();
}
