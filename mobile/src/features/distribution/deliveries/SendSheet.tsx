// The route for sending stock. `toOutletId` preselects the destination.
import { listDeliveryOutlets } from '@loafbook/core/distribution/deliveries';
import { canAccessOutlet } from '@loafbook/core/permissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useBooks, useMember } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';

import { SendFormSheet } from './SendFormSheet';
import { useCanSendStock } from './useDeliveries';

export function SendSheet(): ReactElement {
  const { t } = useTranslation();
  const { toOutletId } = useLocalSearchParams<{ toOutletId?: string }>();
  const member = useMember();
  const canSendStock = useCanSendStock();
  const workingOutlet = useWorkingOutlet();
  const outlets = useBooks(listDeliveryOutlets);
  const sources = outlets.filter(({ id }) => canAccessOutlet(member, id));
  const candidates = sources.filter(({ id }) => id !== toOutletId);
  const source =
    candidates.find(({ id }) => id === workingOutlet?.id) ?? candidates[0] ?? sources[0];

  if (!canSendStock || !source) {
    const reason = outlets.length > 1 ? 'forbidden' : 'singleOutlet';
    return (
      <UnavailableSheet
        title={t('deliveries.send.title')}
        message={t(`deliveries.send.${reason}`)}
      />
    );
  }
  return (
    <SendFormSheet
      outlets={outlets}
      sources={sources}
      initialSourceId={source.id}
      initialDestinationId={toOutletId}
    />
  );
}
