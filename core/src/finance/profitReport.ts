import { sumMoney, toMoney, type Money } from '../money';
import { LOSS_KINDS, type LossKind, type Measures } from './tables';

export interface ProfitReport {
  sales: Money;
  returns: Money;
  revenue: Money;
  cogs: Money;
  grossProfit: Money;
  losses: Record<LossKind, Money>;
  expenses: Money;
  netProfit: Money;
  cashIn: Money;
  netCash: Money;
  purchases: Money;
}

/** Accepts a device's daily totals or the server's sums of them. */
export function buildProfitReport(totals: readonly Measures<'dailyTotal'>[]): ProfitReport {
  const sumMeasure = (measure: keyof Measures<'dailyTotal'>): Money =>
    sumMoney(totals, (total) => total[measure]);

  const sales = sumMeasure('sales');
  const returns = sumMeasure('returns');
  const cogs = sumMeasure('cogs');
  const expenses = sumMeasure('expenses');
  const cashIn = sumMeasure('cashIn');
  const lossEntries = LOSS_KINDS.map((kind) => [kind, sumMeasure(`${kind}Loss`)] as const);
  const totalLoss = sumMoney(lossEntries, ([, amount]) => amount);
  const revenue = toMoney(sales - returns);
  const grossProfit = toMoney(revenue - cogs);
  return {
    sales,
    returns,
    revenue,
    cogs,
    grossProfit,
    losses: Object.fromEntries(lossEntries) as Record<LossKind, Money>,
    expenses,
    netProfit: toMoney(grossProfit - totalLoss - expenses),
    cashIn,
    netCash: toMoney(cashIn - expenses),
    purchases: sumMeasure('purchases'),
  };
}
