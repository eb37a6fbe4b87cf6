// The lines of a shift's cash summary. Takings are listed only after the count.
import { calculateExpectedCash } from '@loafbook/core/cash/shifts';
import type { Shift, ShiftTally } from '@loafbook/core/cash/tables';
import { toMoney, type Money } from '@loafbook/core/money';

type LineName = keyof ShiftTally | 'expected' | 'counted' | 'handedIn';
type SummaryLine = [name: LineName, amount: Money];

const LINES_SHOWN_AT_ZERO: LineName[] = ['float', 'cashSales', 'expected', 'counted', 'handedIn'];

function listAllLines(shift: Shift, isTrip: boolean): SummaryLine[] {
  const { tally, countedCash } = shift;
  const cashOutLines: SummaryLine[] = [
    ['paidOut', toMoney(-tally.paidOut)],
    ['handedOver', toMoney(-tally.handedOver)],
  ];
  if (countedCash === null) return [['float', tally.float], ...cashOutLines];
  return [
    ['float', tally.float],
    ['cashSales', tally.cashSales],
    ['cashDeposits', tally.cashDeposits],
    ['cashRepayments', tally.cashRepayments],
    ['cashRefunds', toMoney(-tally.cashRefunds)],
    ...cashOutLines,
    ['expected', calculateExpectedCash(shift)],
    [isTrip ? 'handedIn' : 'counted', countedCash],
    ['transfer', tally.transfer],
    ['card', tally.card],
    ['credit', tally.credit],
  ];
}

export function listSummaryLines(shift: Shift, { isTrip = false } = {}): SummaryLine[] {
  return listAllLines(shift, isTrip).filter(
    ([name, amount]) => amount !== 0 || LINES_SHOWN_AT_ZERO.includes(name)
  );
}
