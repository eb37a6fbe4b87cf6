// The inbox of alerts.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, EmptyState, Sheet, VirtualList } from '@/ui';

import { markAlertsRead } from './alertActions';
import { AlertRow } from './AlertRow';
import { selectAlerts, selectUnreadAlerts } from './selectors';

export function AlertsSheet(): ReactElement {
  const { t } = useTranslation();
  const alerts = useBooks(selectAlerts);
  const unreadIds = useBooks(selectUnreadAlerts).map(({ id }) => id);
  const hasUnread = unreadIds.length > 0;

  return (
    <Sheet
      title={t('alerts.title')}
      overline={t('alerts.newCount', { count: unreadIds.length })}
      isScrollable={false}
      footer={
        hasUnread && (
          <Button
            label={t('alerts.markAllRead')}
            icon="check"
            onPress={() => markAlertsRead(unreadIds)}
          />
        )
      }
    >
      <VirtualList
        items={alerts}
        getKey={(alert) => alert.id}
        renderRow={(alert) => <AlertRow alert={alert} isUnread={unreadIds.includes(alert.id)} />}
        empty={
          <EmptyState
            drawing="sack"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
