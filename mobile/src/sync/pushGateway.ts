// The only connection point for a push notification service.
import type { Alert } from '@loafbook/core/alerts/tables';

export type PushedAlert = Pick<Alert, 'id' | 'kind' | 'itemId'>;

export interface PushGateway {
  /** Notifies this device of the member's new alerts, until the returned function is called. */
  register(memberId: string): () => void;
  /** Calls `handler` when an alert's notification is opened, until the returned function is called. */
  onAlert(handler: (alert: PushedAlert) => void): () => void;
}
