// One delivery in a list. It shows no quantities, so that a count stays blind.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { ListRow, Row, StatusBadge } from '@/ui';

import { DELIVERY_STATE_STYLES, describeRoute, getDeliveryState } from './describeDelivery';

export function DeliveryRow({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const route = useBooks(describeRoute, dispatch);
  const state = getDeliveryState(dispatch);
  const { status, icon } = DELIVERY_STATE_STYLES[state];
  return (
    <ListRow
      title={route}
      subtitle={joinDetails(
        formatInstant(dispatch.decidedAt ?? dispatch.sentAt),
        t('stock.itemCount', { count: dispatch.lines.length })
      )}
      hasChevron
      onPress={() => router.push(`/deliveries/${dispatch.id}`)}
    >
      <Row>
        <StatusBadge status={status} icon={icon} label={t(`deliveries.states.${state}`)} />
      </Row>
    </ListRow>
  );
}
