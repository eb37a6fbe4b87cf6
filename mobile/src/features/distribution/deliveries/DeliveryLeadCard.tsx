// A delivery's state and route, with who sent it and who accepted or cancelled it.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserName } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { LeadCard } from '@/ui';

import { DELIVERY_STATE_STYLES, describeRoute, getDeliveryState } from './describeDelivery';

export function DeliveryLeadCard({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { status, sentBy, sentAt, decidedBy, decidedAt } = dispatch;
  const route = useBooks(describeRoute, dispatch);
  const senderName = useBooks(getUserName, sentBy);
  const deciderName = useBooks(getUserName, decidedBy ?? sentBy);
  const state = getDeliveryState(dispatch);
  const events: string[] = [
    t('deliveries.events.sent', { name: senderName, time: formatInstant(sentAt) }),
  ];
  if (decidedAt)
    events.push(
      t(`deliveries.events.${status}`, { name: deciderName, time: formatInstant(decidedAt) })
    );
  return (
    <LeadCard
      color={DELIVERY_STATE_STYLES[state].color}
      overline={t(`deliveries.states.${state}`)}
      title={route}
      caption={events.join('\n')}
    />
  );
}
