import type { Instant } from '@loafbook/core/calendar';
import type { BoardStage, ProductionRun } from '@loafbook/core/production/tables';

export interface BoardColumn {
  stage: BoardStage;
  runs: ProductionRun[];
}

/** Shared by the phone and wide layouts. */
export interface BoardProps {
  columns: BoardColumn[];
  now: Instant;
}
