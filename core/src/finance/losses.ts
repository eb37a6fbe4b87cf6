import { requireRow } from '../books/books';
import { deriveRowId } from '../ids';
import { toMoney } from '../money';
import { toQuantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import type { StampedMovement } from '../stock/movements';
import type { MovementCause, MovementType } from '../stock/tables';
import type { Loss, LossKind, LossSource } from './tables';

const LOSS_KIND_BY_MOVEMENT_TYPE: Partial<Record<MovementType, LossKind>> = {
  adjust: 'count',
  issue: 'issued',
  waste: 'waste',
};

const SOURCE_KIND_BY_MOVEMENT_CAUSE: Partial<Record<MovementCause, LossSource['kind']>> = {
  cancelled_run: 'productionRun',
  stale: 'sale',
  van_shortage: 'trip',
};

function getMovementSource({ id, cause, refId }: StampedMovement): LossSource {
  const kind = cause && SOURCE_KIND_BY_MOVEMENT_CAUSE[cause];
  return kind ? { kind, id: refId } : { kind: 'movement', id };
}

/** `key` must be unique and stable within the record. A zero amount writes nothing. */
export function postLoss(
  context: RuleContext,
  key: string,
  loss: Omit<Loss, 'id' | 'cause' | 'qty' | 'createdAt'> & Partial<Pick<Loss, 'cause' | 'qty'>>,
  createdAt = context.at
): void {
  if (loss.amount === 0) return;
  const id = deriveRowId(context.recordId, `loss:${key}`);
  context.books.putRow('loss', { id, cause: loss.kind, qty: null, ...loss, createdAt });
}

export function postMovementLoss(context: RuleContext, movement: StampedMovement): void {
  const kind =
    movement.cause === 'van_shortage' ? 'shortage' : LOSS_KIND_BY_MOVEMENT_TYPE[movement.type];
  // A shortfall stands in for a receipt that nobody has entered yet, so it is no gain.
  if (!kind || movement.cause === 'shortfall') return;
  const { outletId, itemId, refId, reversesId, createdAt } = movement;
  // A reversal clears the loss of the person who was charged with it.
  const { userId } = reversesId ? requireRow(context.books, 'movement', reversesId) : movement;
  const amount = toMoney(-movement.value);
  const qty = toQuantity(-movement.qty);
  const source = getMovementSource(movement);
  const cause =
    movement.cause === 'cancelled_run' || movement.cause === 'stale' ? movement.cause : kind;
  postLoss(
    context,
    movement.id,
    { kind, cause, amount, outletId, itemId, qty, refId, source, userId },
    createdAt
  );
}
