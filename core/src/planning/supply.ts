// The units of each product that exist or are being made, over all outlets.
import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { listRunOutputs } from '../production/outputs';
import { listUnpackedRuns } from '../production/stages';
import type { ProductionRun } from '../production/tables';
import { convertQuantityToUnits } from '../quantity';
import { getTotalStock } from '../stock/levels';
import type { Item } from '../stock/tables';

function sumOutputs(books: Books, runs: readonly ProductionRun[]): Map<string, number> {
  const unitsByItemId = new Map<string, number>();
  for (const output of runs.flatMap((run) => listRunOutputs(books, run.id))) {
    const units = unitsByItemId.get(output.productItemId) ?? 0;
    unitsByItemId.set(output.productItemId, units + (output.actual ?? output.expected));
  }
  return unitsByItemId;
}

export function listSupplies(
  books: Books,
  products: readonly Item[]
): { item: Item; units: number }[] {
  const unpackedUnits = sumOutputs(books, listUnpackedRuns(books));
  return products.map((item) => {
    const stockUnits = Math.floor(convertQuantityToUnits(getTotalStock(books, item.id)));
    return { item, units: Math.max(stockUnits, 0) + (unpackedUnits.get(item.id) ?? 0) };
  });
}

/** Sums the output of the runs that were started for a day after `day`. */
export function sumReservedUnits(books: Books, day: Day): Map<string, number> {
  const runs = books
    .listRows('productionRun')
    .filter(({ stage, plannedDay }) => stage !== 'cancelled' && plannedDay && plannedDay > day);
  return sumOutputs(books, runs);
}
