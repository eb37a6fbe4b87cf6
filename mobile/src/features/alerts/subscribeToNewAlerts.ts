import type { Alert } from '@loafbook/core/alerts/tables';

import { getBooks, selectMember } from '@/state/books';
import { workspaceStore } from '@/state/workspace';

import { selectUnreadAlerts } from './selectors';

/** Reports, once each, the unread alerts that reach the member's books after this call. */
export function subscribeToNewAlerts(
  memberId: string,
  listener: (alerts: Alert[]) => void
): () => void {
  const knownIds = new Set(selectUnreadAlerts(getBooks()).map(({ id }) => id));
  let previousRole = selectMember(getBooks()).role;

  return workspaceStore.subscribe((workspace, previous) => {
    if (workspace?.identity.memberId !== memberId) return;
    if (workspace.revisions.alert === previous?.revisions.alert) return;

    const newAlerts = selectUnreadAlerts(workspace.books).filter(({ id }) => !knownIds.has(id));
    for (const { id } of newAlerts) knownIds.add(id);
    // The snapshot after a change of role holds old alerts that the former role could not see.
    const { role } = selectMember(workspace.books);
    if (role === previousRole && newAlerts.length > 0) listener(newAlerts);
    previousRole = role;
  });
}
