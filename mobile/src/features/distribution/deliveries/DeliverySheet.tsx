// One delivery or van load. Its receiver starts at the count, as does anyone with `mode=count`.
// `mode=correct` opens a Manager's correction of that count.
import type { Books } from '@loafbook/core/books/books';
import { canManageDispatch } from '@loafbook/core/distribution/deliveries';
import { canAcceptDispatch, type Dispatch } from '@loafbook/core/distribution/tables';
import { hasPermission } from '@loafbook/core/permissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useBooks, useMember } from '@/state/books';

import { CorrectDeliverySheet } from './CorrectDeliverySheet';
import { DeliveryCountSheet } from './DeliveryCountSheet';
import { DeliveryDetailsSheet } from './DeliveryDetailsSheet';

function selectDispatch(books: Books, dispatchId: string): Dispatch | undefined {
  return books.getRow('dispatch', dispatchId);
}

export function DeliverySheet(): ReactElement {
  const { t } = useTranslation();
  const { dispatchId, mode } = useLocalSearchParams<{ dispatchId: string; mode?: string }>();
  const member = useMember();
  const dispatch = useBooks(selectDispatch, dispatchId);
  if (!dispatch)
    return (
      <UnavailableSheet
        title={t('deliveries.detail.title')}
        message={t('deliveries.detail.missing')}
      />
    );

  const canCount = dispatch.status === 'sent' && canAcceptDispatch(member, dispatch);
  const canManage = canManageDispatch(member, dispatch);
  const canCorrect = dispatch.status === 'accepted' && hasPermission(member, 'supervise');
  if (canCorrect && mode === 'correct') return <CorrectDeliverySheet dispatch={dispatch} />;
  if (canCount && (mode === 'count' || !canManage))
    return <DeliveryCountSheet key={dispatch.id} dispatch={dispatch} />;
  return (
    <DeliveryDetailsSheet
      dispatch={dispatch}
      canCount={canCount}
      canCorrect={canCorrect}
      canCancel={dispatch.status === 'sent' && canManage}
    />
  );
}
