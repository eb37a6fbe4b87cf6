// A PushGateway without a vendor: the running app raises a system notification for each new alert.
import { describeAlert } from '@/features/alerts/alertKinds';
import { subscribeToNewAlerts } from '@/features/alerts/subscribeToNewAlerts';
import { getBooks } from '@/state/books';
import type { PushedAlert, PushGateway } from '@/sync/pushGateway';

import { notifier } from './notifier';

export function createLocalPushGateway(): PushGateway {
  const handlers = new Set<(alert: PushedAlert) => void>();

  return {
    register(memberId) {
      const permission = notifier.requestPermission();
      return subscribeToNewAlerts(memberId, async (alerts) => {
        const books = getBooks();
        if (!(await permission)) return;
        for (const alert of alerts) {
          await notifier.showNotification(alert.id, describeAlert(books, alert), () =>
            handlers.forEach((handler) => handler(alert))
          );
        }
      });
    },

    onAlert(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
