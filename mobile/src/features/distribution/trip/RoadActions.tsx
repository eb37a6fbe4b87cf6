// What a driver does on the road besides selling.
import type { Shift } from '@loafbook/core/cash/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function RoadActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { paidOut } = shift.tally;
  return (
    <ListCard>
      <ListRow
        icon="users"
        title={t('trip.road.collect')}
        hasChevron
        onPress={() => router.navigate('/customers')}
      />
      <ListRow
        icon="corner-up-left"
        title={t('trip.road.return')}
        subtitle={t('trip.road.returnHint')}
        hasChevron
        onPress={() => router.navigate('/sales')}
      />
      <ListRow
        icon="droplet"
        title={t('trip.road.payOut')}
        value={paidOut > 0 ? formatMoney(paidOut) : undefined}
        hasChevron
        onPress={() => router.navigate(`/trip/pay-out/${shift.id}`)}
      />
    </ListCard>
  );
}
