import type { Books } from '../books/books';
import { deriveRowId } from '../ids';
import { sumMoney, toMoney, ZERO_MONEY, type Money } from '../money';
import type { Permission } from '../permissions';
import type { RuleContext } from '../records/recordDefinition';
import { STAFF_DEBT_KINDS, type StaffAccount, type StaffEntry } from './tables';

export function getStaffAccount(books: Books, userId: string): StaffAccount {
  return (
    books.getRow('staffAccount', userId) ?? { id: userId, cash: ZERO_MONEY, shortage: ZERO_MONEY }
  );
}

export function sumStaffDebts(account: StaffAccount): Money {
  return sumMoney(STAFF_DEBT_KINDS, (kind) => account[kind]);
}

/** Only an Owner settles their own account. */
export function getSettlePermission(authorUserId: string, debtorUserId: string): Permission {
  return authorUserId === debtorUserId ? 'manageTeam' : 'supervise';
}

/** Entries of one record with the same kind and reference merge into one. */
export function postStaffEntry(
  { books, recordId, author, at }: RuleContext,
  entry: Pick<StaffEntry, 'userId' | 'debtKind' | 'action' | 'amount' | 'refId'> &
    Partial<Pick<StaffEntry, 'note'>>
): void {
  const { userId, debtKind, refId } = entry;
  if (entry.amount === 0) return;
  const account = getStaffAccount(books, userId);
  books.putRow('staffAccount', {
    ...account,
    [debtKind]: toMoney(account[debtKind] + entry.amount),
  });

  const id = deriveRowId(recordId, `staff:${debtKind}:${refId}`);
  const earlierEntry = books.listWrittenRows('staffEntry').find((row) => row.id === id);
  const amount = toMoney((earlierEntry?.amount ?? 0) + entry.amount);
  books.putRow('staffEntry', {
    id,
    note: null,
    ...entry,
    amount,
    enteredBy: author.userId,
    createdAt: at,
  });
}
