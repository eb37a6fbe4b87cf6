import { requireRow } from '../books/books';
import { postLoss } from '../finance/losses';
import { toMoney } from '../money';
import { convertUnitsToQuantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { stampMovement } from '../stock/movements';
import { getFrozenUnitCost, getPackedUnits } from './outputs';
import { calculateYieldLoss } from './yield';

/** Stamps the outputs that the record counted at their frozen cost, and books the yield loss. */
export function applyOutputCosts(context: RuleContext): void {
  const { books } = context;
  for (const output of books.listWrittenRows('runOutput')) {
    const { productItemId: itemId, runId: refId } = output;
    const movement = books
      .listWrittenRows('movement')
      .find((row) => row.itemId === itemId && row.type === 'production_output');
    const value = movement ? stampMovement(context, movement, getFrozenUnitCost(output)).value : 0;

    const previous = books.base.getRow('runOutput', output.id);
    // A correction offsets its own movement, so that outputs and losses add up despite rounding.
    const amount =
      previous && previous.actual !== null ? toMoney(-value) : calculateYieldLoss(output);
    const qty = convertUnitsToQuantity(
      (previous?.actual ?? output.expected) - getPackedUnits(output)
    );
    const { outletId, startedBy: userId } = requireRow(books, 'productionRun', refId);
    postLoss(
      context,
      itemId,
      {
        kind: 'yield',
        amount,
        outletId,
        itemId,
        qty,
        refId,
        source: { kind: 'productionRun', id: refId },
        userId,
      },
      // A correction's movement has the time of packing.
      movement?.createdAt
    );
  }
}
