// Links to sending stock and to the list of deliveries, for a member who can send any.
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/ui';

import { useCanSendStock } from './useDeliveries';

export function DeliveryLinks({ onOpen }: { onOpen: (href: Href) => void }): ReactElement | null {
  const { t } = useTranslation();
  if (!useCanSendStock()) return null;
  return (
    <ListCard>
      <ListRow
        icon="send"
        title={t('deliveries.send.title')}
        subtitle={t('deliveries.send.hint')}
        hasChevron
        onPress={() => onOpen('/deliveries/send')}
      />
      <ListRow
        icon="truck"
        title={t('deliveries.title')}
        subtitle={t('deliveries.hint')}
        hasChevron
        onPress={() => onOpen('/deliveries')}
      />
    </ListCard>
  );
}
