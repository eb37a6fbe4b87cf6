import { toMoney, type Money } from '../money';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import type { Customer } from './tables';

/** Null if the customer has no limit. */
export function calculateCreditLeft({ creditLimit, balance }: Customer): Money | null {
  return creditLimit === null ? null : toMoney(Math.max(0, creditLimit - balance));
}

export function checkCreditLimit(context: RuleContext, customer: Customer, credit: Money): void {
  const creditLeft = calculateCreditLeft(customer);
  if (creditLeft === null || credit <= creditLeft) return;

  const details = { customerId: customer.id, excess: toMoney(credit - creditLeft) };
  if (!context.isLate('customer', customer.id)) {
    refuseUnlessOverridden(context.override, { code: 'over_credit_limit', ...details, creditLeft });
  }
  flagRecord(context, { code: 'over_credit_limit', ...details });
}
