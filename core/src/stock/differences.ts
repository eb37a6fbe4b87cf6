// What adjustments and counts change, in quantity and money, and which of them await approval.
import type { Books } from '../books/books';
import { getLaterInstant } from '../calendar';
import { groupBy, sortBy } from '../collections';
import { sumMoney, ZERO_MONEY, type Money } from '../money';
import { normalizeName } from '../search';
import { calculateValue, exceedsMoneyLimit } from '../unitCost';
import { getCostAt } from './costs';
import type { AdjustmentRequest, Item } from './tables';

export interface Difference extends AdjustmentRequest {
  item: Item;
  /** `qty` at the cost that an approval stamps. Null if that is unknown, hidden or out of range. */
  value: Money | null;
}

interface DifferenceTotals {
  /** The number of lines that change the stock. */
  changedCount: number;
  /** The number of those lines that `value` leaves out. */
  unvaluedCount: number;
  value: Money;
}

/** The pending requests of one record: an adjustment, or the lines of a count. */
export interface RequestGroup extends Pick<
  AdjustmentRequest,
  'recordId' | 'outletId' | 'userId' | 'createdAt'
> {
  type: 'adjustment' | 'count';
  differences: Difference[];
}

function calculateDifference(books: Books, request: AdjustmentRequest): Difference | undefined {
  const item = books.getRow('item', request.itemId);
  if (!item) return undefined;
  const unitCost = getCostAt(books, item, request.createdAt);
  const hasValue = unitCost !== null && !exceedsMoneyLimit(request.qty, unitCost);
  return { ...request, item, value: hasValue ? calculateValue(request.qty, unitCost) : null };
}

/** Lists the largest values first, and the lines that match the books last. */
export function listDifferences(books: Books, requests: AdjustmentRequest[]): Difference[] {
  return sortBy(
    requests.flatMap((request) => calculateDifference(books, request) ?? []),
    ({ qty }) => Number(qty === 0),
    ({ value }) => -Math.abs(value ?? 0),
    ({ item }) => normalizeName(item.name)
  );
}

export function sumDifferences(differences: Difference[]): DifferenceTotals {
  const changes = differences.filter(({ qty }) => qty !== 0);
  return {
    changedCount: changes.length,
    unvaluedCount: changes.filter(({ value }) => value === null).length,
    value: sumMoney(changes, ({ value }) => value ?? ZERO_MONEY),
  };
}

export function findPendingGroup(books: Books, recordId: string): RequestGroup | undefined {
  const requests = books
    .findRows('adjustmentRequest', 'recordId', recordId)
    .filter(({ status }) => status === 'pending');
  const differences = listDifferences(books, requests);
  const [first] = differences;
  if (!first) return undefined;
  return {
    recordId,
    type: first.countedQty === null ? 'adjustment' : 'count',
    outletId: first.outletId,
    userId: first.userId,
    createdAt: differences.map(({ createdAt }) => createdAt).reduce(getLaterInstant),
    differences,
  };
}

/** Lists the oldest first, which is the order to approve them in. */
export function listPendingGroups(books: Books): RequestGroup[] {
  const requests = books.findRows('adjustmentRequest', 'status', 'pending');
  const recordIds = [...groupBy(requests, ({ recordId }) => recordId).keys()];
  return sortBy(
    recordIds
      .map((recordId) => findPendingGroup(books, recordId))
      .filter((group) => group !== undefined),
    ({ createdAt }) => createdAt
  );
}

/** Lists the latest decisions first. */
export function listDeclinedDifferences(books: Books): Difference[] {
  const requests = books.findRows('adjustmentRequest', 'status', 'declined');
  const decisions = groupBy(requests, ({ decidedAt }) => decidedAt);
  return sortBy([...decisions], ([decidedAt]) => decidedAt)
    .reverse()
    .flatMap(([, group]) => listDifferences(books, group))
    .filter(({ qty }) => qty !== 0);
}
