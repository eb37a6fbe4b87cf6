// The plain-text mail that summarises one day.
import {
  formatDay,
  formatTime,
  getLocalDay,
  type Day,
  type Instant,
} from '@loafbook/core/calendar';
import {
  buildLossReport,
  isExtraYield,
  LOSS_GROUP_FIELDS,
} from '@loafbook/core/finance/lossReport';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import type { LossCause } from '@loafbook/core/finance/tables';
import { formatMoney, type Money } from '@loafbook/core/money';
import type { Bakery } from '@loafbook/core/team/tables';

import type { Mail } from '../mail/mailer';
import { quoteName } from '../mail/quoteName';
import type { BakeryReader } from '../store/bakeryStore';

const CAUSE_LABELS: Record<LossCause, string> = {
  yield: 'Short yield',
  cancelled_run: 'Cancelled runs',
  waste: 'Waste',
  stale: 'Stale returns',
  issued: 'Stock issued',
  count: 'Count differences',
  shortage: 'Van shortage',
  cash: 'Cash short',
  badDebt: 'Debts written off',
};

function describeCause(cause: LossCause, amount: Money): string {
  if (isExtraYield(cause, amount)) return 'Extra yield';
  return `${CAUSE_LABELS[cause]}${amount < 0 ? ' (recovered)' : ''}`;
}

export async function composeSummary(
  reader: BakeryReader,
  { name, currency, timeZone }: Bakery,
  day: Day,
  now: Instant
): Promise<Omit<Mail, 'to'>> {
  const range = { from: day, to: day };
  const profit = buildProfitReport(
    await reader.sumTotals({ kind: 'dailyTotal', ...range, groupFields: [] })
  );
  const losses = buildLossReport(
    await reader.sumTotals({ kind: 'lossTotal', ...range, groupFields: LOSS_GROUP_FIELDS })
  );
  const formatLine = (label: string, amount: Money): string =>
    `${label}: ${formatMoney(amount, currency)}`;
  const subject = `Summary of ${formatDay(day, 'withWeekday')} at ${quoteName(name)}`;
  const timestamp = `${formatTime(now, timeZone)} on ${formatDay(getLocalDay(now, timeZone), 'withYear')}`;
  const lines = [
    subject,
    '',
    formatLine('Revenue', profit.revenue),
    formatLine('Cost of goods sold', profit.cogs),
    formatLine('Expenses', profit.expenses),
    formatLine('Losses', losses.total),
    ...losses.byCause.map(({ key, amount }) =>
      formatLine(`  ${describeCause(key, amount)}`, amount)
    ),
    formatLine('Net profit', profit.netProfit),
    '',
    formatLine('Cash in, with transfers and cards', profit.cashIn),
    formatLine('Net cash after expenses', profit.netCash),
    formatLine('Stock purchases', profit.purchases),
    '',
    `These figures count what your devices had sent by ${timestamp}.`,
    'To change or stop this email, open Reports in Loafbook, then Losses, then Evening summary.',
  ];
  return { subject, text: lines.join('\n') };
}
