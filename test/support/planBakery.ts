import { addDays, listDays } from '@loafbook/core/calendar';
import { buildBakePlan, type PlanInput } from '@loafbook/core/planning/bakePlan';
import { getHistoryRange, type DailySales } from '@loafbook/core/planning/forecast';

import { DoughBakery } from './doughBakery';

export const TODAY = '2026-03-02';
export const TOMORROW = addDays(TODAY, 1);

export class PlanBakery extends DoughBakery {
  readonly history: DailySales[] = [];

  addDailySales(itemId: string, units: number) {
    this.history.push(...listDays(getHistoryRange(TODAY)).map((day) => ({ day, itemId, units })));
  }

  startPlannedRun(plannedDay: string) {
    const { recipeId, outletId } = this;
    return this.submitRecord('run.start', { recipeId, outletId, batches: 1, plannedDay });
  }

  buildPlan(input?: Partial<PlanInput>) {
    const { books, history } = this;
    return buildBakePlan(books, { today: TODAY, hour: 6, history, adjustments: {}, ...input });
  }
}
