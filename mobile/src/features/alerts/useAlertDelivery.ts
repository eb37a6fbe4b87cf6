import type { Alert } from '@loafbook/core/alerts/tables';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { i18next } from '@/i18n';
import { getBooks, useMember, usePermission } from '@/state/books';
import { queueToast } from '@/ui';

import { openAlert } from './alertActions';
import { describeAlert } from './alertKinds';
import { subscribeToNewAlerts } from './subscribeToNewAlerts';

function queueAlertToast(alerts: Alert[]): void {
  const [alert] = alerts;
  const message =
    alert && alerts.length === 1
      ? describeAlert(getBooks(), alert).title
      : i18next.t('alerts.newCount', { count: alerts.length });
  queueToast({ message, status: 'warning' });
}

/** Shows a toast for new alerts, and registers the member with the PushGateway if there is one. */
export function useAlertDelivery(): void {
  const { pushGateway } = useServices();
  const memberId = useMember().id;
  const canReadAlerts = usePermission('manageStock');

  useEffect(() => subscribeToNewAlerts(memberId, queueAlertToast), [memberId]);
  useEffect(() => {
    if (!pushGateway || !canReadAlerts) return undefined;
    const unregister = pushGateway.register(memberId);
    const unsubscribe = pushGateway.onAlert(openAlert);
    return () => {
      unsubscribe();
      unregister();
    };
  }, [pushGateway, memberId, canReadAlerts]);
}
