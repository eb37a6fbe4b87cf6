// The bell and its unread count, in the header of the member's home tab.
import { router, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember, usePermission } from '@/state/books';
import { IconButton } from '@/ui';

import { getHomeModule } from '../navigation/modules';
import { selectUnreadAlerts } from './selectors';

export function AlertsButton(): ReactElement | null {
  const { t } = useTranslation();
  const route = useRoute();
  const homeModule = getHomeModule(useMember().role);
  const canReadAlerts = usePermission('manageStock');
  const unreadAlerts = useBooks(selectUnreadAlerts);

  if (!canReadAlerts || route.name !== homeModule.name) return null;
  return (
    <IconButton
      icon="bell"
      label={t('alerts.title')}
      badgeCount={unreadAlerts.length}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
