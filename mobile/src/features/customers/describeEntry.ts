import type { CustomerEntry } from '@loafbook/core/customers/tables';
import type { Money } from '@loafbook/core/money';

import { i18next } from '@/i18n';

import { joinDetails } from '../shared/names';

/** States the entry's total only if part of it left the balance unchanged. */
export function describeEntry(
  { kind, method, note, total, amount }: CustomerEntry,
  formatMoney: (amount: Money) => string
): { title: string; details: string } {
  const { t } = i18next;
  return {
    title: t(`customers.ledger.kinds.${kind}`),
    details: joinDetails(
      method && t(`sales.methods.${method}`),
      note,
      total !== Math.abs(amount) && t('customers.ledger.saleTotal', { amount: formatMoney(total) })
    ),
  };
}
