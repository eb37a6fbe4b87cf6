import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { getNextStage } from './stages';
import { BOARD_STAGES, type BoardStage, type RunStage } from './tables';

function isAtOrPastStage(stage: RunStage, target: BoardStage): boolean {
  return stage === 'cancelled' || BOARD_STAGES.indexOf(stage) >= BOARD_STAGES.indexOf(target);
}

export const advanceRun = defineRecord({
  permission: 'runProduction',
  schema: z.object({ runId: idSchema, to: z.enum(BOARD_STAGES).exclude(['mixing']) }),

  checkAndMove({ books, at, isLate }, { runId, to }) {
    const run = requireRow(books, 'productionRun', runId);
    if (getNextStage(run.stage) !== to) {
      // Two devices moved the same card. The first move stands and nothing is lost.
      if (isAtOrPastStage(run.stage, to) && isLate('productionRun', runId)) return;
      throw new Refusal('wrong_stage', { runId, stage: run.stage });
    }
    if (to === 'ready' && run.packedAt === null) throw new Refusal('run_not_packed', { runId });

    const finishedAt = to === 'ready' ? at : null;
    books.putRow('productionRun', { ...run, stage: to, stageChangedAt: at, finishedAt });
  },
});
