import type { StaffEntry } from '@loafbook/core/cash/tables';

import { i18next } from '@/i18n';

export function getEntryTitle({ action, amount, debtKind }: StaffEntry): string {
  if (action !== 'charge') return i18next.t(`cash.accounts.actions.${action}`);
  return i18next.t(amount < 0 ? 'cash.accounts.correction' : `cash.accounts.kinds.${debtKind}`);
}
