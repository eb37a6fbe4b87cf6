// One day's transfers and card payments with their checks, and the way to tick them.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { getBankStatus, type BankPayment } from '@loafbook/core/cash/bankCheck';
import { isBankPayment } from '@loafbook/core/cash/reverseUnreceivedPayment';
import { splitIntoChunks } from '@loafbook/core/collections';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { LIMITS } from '@loafbook/core/limits';
import { useEffect, useState } from 'react';

import { useBooks } from '@/state/books';
import { useHistory, type HistoryProgress } from '@/state/history';
import { submitRecord } from '@/state/records';
import { showToast } from '@/ui';

export type BankMethod = 'transfer' | 'card';

interface BankPayments {
  payments: BankPayment[];
  progress: HistoryProgress;
  /** Resolves to false after showing why the change was not saved. */
  setConfirmed: (paymentIds: string[], isConfirmed: boolean) => Promise<boolean>;
}

function selectPayments(
  books: Books,
  entries: HistoryEntry<'payment'>[],
  changedIds: ReadonlySet<string>
): BankPayment[] {
  return entries
    .filter(({ row }) => isBankPayment(row))
    .flatMap(({ row, children }) => {
      // A fetched page still holds a check that was removed after it loaded.
      const fetchedCheck = changedIds.has(row.id) ? undefined : children.paymentCheck?.[0];
      const check = books.getRow('paymentCheck', row.id) ?? fetchedCheck;
      return check?.isVoided ? [] : [{ ...row, status: getBankStatus(check) }];
    });
}

export function useBankPayments(day: Day, method: BankMethod): BankPayments {
  const { entries, ...progress } = useHistory('payment', { from: day, to: day, method });
  const [changedIds, setChangedIds] = useState<ReadonlySet<string>>(new Set());
  const payments = useBooks(selectPayments, entries, changedIds);

  // The totals and "Tick all" cover the whole day, so every page loads without scrolling.
  const { status, loadMore } = progress;
  useEffect(() => {
    if (status === 'partial') loadMore();
  }, [status, loadMore]);

  async function setConfirmed(ids: string[], isConfirmed: boolean): Promise<boolean> {
    for (const paymentIds of splitIntoChunks(ids, LIMITS.linesPerRecord)) {
      const result = await submitRecord('payment.confirm', { paymentIds, isConfirmed });
      if (!result.ok) {
        showToast(result.message, { status: 'error' });
        return false;
      }
      setChangedIds((current) => new Set([...current, ...paymentIds]));
    }
    return true;
  }

  return { payments, progress, setConfirmed };
}
