// The totals of checking transfers and card payments against the bank.
import { groupBy, sortBy } from '../collections';
import { sumMoney, type Money } from '../money';
import type { Payment } from '../sales/tables';
import type { PaymentCheck } from './tables';

type BankStatus = 'unchecked' | 'arrived' | 'unreceived';

export interface BankPayment extends Payment {
  status: BankStatus;
}

export interface BankCheckSummary {
  totals: Record<BankStatus, Money>;
  /** Who took the payments that never arrived, largest amount first. */
  unreceivedByUser: { userId: string; count: number; amount: Money }[];
}

type SummaryInput = readonly Pick<BankPayment, 'userId' | 'amount' | 'status'>[];

export function getBankStatus(check: PaymentCheck | undefined): BankStatus {
  if (!check) return 'unchecked';
  return check.hasArrived ? 'arrived' : 'unreceived';
}

function sumAmounts(payments: SummaryInput): Money {
  return sumMoney(payments, (payment) => payment.amount);
}

export function summarizeBankCheck(payments: SummaryInput): BankCheckSummary {
  const paymentsByStatus = groupBy(payments, (payment) => payment.status);
  const unreceived = paymentsByStatus.get('unreceived') ?? [];
  const userTotals = [...groupBy(unreceived, (payment) => payment.userId)].map(
    ([userId, group]) => ({ userId, count: group.length, amount: sumAmounts(group) })
  );
  return {
    totals: {
      unchecked: sumAmounts(paymentsByStatus.get('unchecked') ?? []),
      arrived: sumAmounts(paymentsByStatus.get('arrived') ?? []),
      unreceived: sumAmounts(unreceived),
    },
    unreceivedByUser: sortBy(userTotals, ({ amount }) => -amount),
  };
}
