import { router } from 'expo-router';

import { getBooks } from '@/state/books';
import { submitRecord } from '@/state/records';
import type { PushedAlert } from '@/sync/pushGateway';
import { showToast } from '@/ui';

import { ALERT_KINDS } from './alertKinds';
import { selectUnreadAlerts } from './selectors';

export async function markAlertsRead(alertIds: string[]): Promise<void> {
  const result = await submitRecord('alert.read', { alertIds });
  if (!result.ok) showToast(result.message, { status: 'error' });
}

export function openAlert({ id, kind, itemId }: PushedAlert): void {
  if (selectUnreadAlerts(getBooks()).some((alert) => alert.id === id)) void markAlertsRead([id]);
  router.navigate(ALERT_KINDS[kind].getHref(itemId));
}
