import type { Alert } from '@loafbook/core/alerts/tables';
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';

import { selectMember } from '@/state/books';

import { ALERT_KINDS } from './alertKinds';

/**
 * Newest first, and no more than one record can mark as read. Omits alerts about deleted items, and
 * kinds from a newer server.
 */
export function selectAlerts(books: Books): Alert[] {
  const alerts = books
    .listRows('alert')
    .filter(({ kind, itemId }) => kind in ALERT_KINDS && books.getRow('item', itemId));
  return sortBy(alerts, (alert) => alert.createdAt)
    .reverse()
    .slice(0, LIMITS.linesPerRecord);
}

export function selectUnreadAlerts(books: Books): Alert[] {
  const { userId } = selectMember(books);
  return selectAlerts(books).filter((alert) => !alert.readBy.includes(userId));
}
