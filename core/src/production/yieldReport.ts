// Yield across runs. Unpacked and cancelled runs are left out.
import { sumBy } from '../arithmetic';
import type { Instant } from '../calendar';
import { groupBy, sortBy } from '../collections';
import type { HistoryEntry } from '../history/entries';
import { calculateYield, type Yield } from './yield';

type RunEntries = readonly HistoryEntry<'productionRun'>[];

export interface PackedRunYield extends Yield {
  runId: string;
  recipeId: string;
  startedBy: string;
  packedAt: Instant;
}

export interface YieldGroup extends Yield {
  /** The recipe's id, or the id of the user who started the runs. */
  id: string;
  runCount: number;
}

/** Each list has the lowest yield first. */
export interface YieldReport {
  byRecipe: YieldGroup[];
  byPerson: YieldGroup[];
}

export function listRunYields(entries: RunEntries): PackedRunYield[] {
  return entries.flatMap(({ row, children }) => {
    const { id: runId, recipeId, startedBy, packedAt, stage } = row;
    const outputs = children.runOutput;
    if (!outputs || packedAt === null || stage === 'cancelled') return [];
    return { runId, recipeId, startedBy, packedAt, ...calculateYield(outputs) };
  });
}

/** Derived from the runs, so correcting a mistyped yield withdraws its insight. */
export function listLowYieldInsights(entries: RunEntries): PackedRunYield[] {
  return listRunYields(entries).filter(({ status }) => status === 'red');
}

function mergeGroups(parts: readonly YieldGroup[]): YieldGroup[] {
  const groups = [...groupBy(parts, ({ id }) => id)].map(([id, group]) => ({
    id,
    runCount: sumBy(group, ({ runCount }) => runCount),
    ...calculateYield(group),
  }));
  return sortBy(groups, ({ actual, expected }) => actual / expected);
}

function groupYields(yields: PackedRunYield[], field: 'recipeId' | 'startedBy'): YieldGroup[] {
  return mergeGroups(yields.map((run) => ({ ...run, id: run[field], runCount: 1 })));
}

export function buildYieldReport(yields: PackedRunYield[]): YieldReport {
  return { byRecipe: groupYields(yields, 'recipeId'), byPerson: groupYields(yields, 'startedBy') };
}

/** Adds up reports that have no run in common. */
export function mergeYieldReports(reports: readonly YieldReport[]): YieldReport {
  return {
    byRecipe: mergeGroups(reports.flatMap(({ byRecipe }) => byRecipe)),
    byPerson: mergeGroups(reports.flatMap(({ byPerson }) => byPerson)),
  };
}
