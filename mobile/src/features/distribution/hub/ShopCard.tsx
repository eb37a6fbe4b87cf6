// A shop: today's figures, its unaccepted deliveries and when its staff last synced.
import type { Books } from '@loafbook/core/books/books';
import { findOpenShift } from '@loafbook/core/cash/shifts';
import { getShopFigures } from '@loafbook/core/distribution/overview';
import type { Member, Outlet } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncTimeBadge } from '@/features/team/SyncTimeBadge';
import { useSyncTimes } from '@/features/team/useSyncTimes';
import { useBooks, useToday } from '@/state/books';
import { Button, Row, Text } from '@/ui';

import { DispatchesInTransit } from './DispatchesInTransit';
import { FigureGrid } from './FigureGrid';
import { OutletCard } from './OutletCard';

/** `staff` holds the members on shift at the shop, or else those assigned to it. */
function selectShopStaff(books: Books, shopId: string): { staff: Member[]; hasOpenShift: boolean } {
  const members = books.listRows('member').filter((member) => member.active);
  const onShift = members.filter(({ userId }) => findOpenShift(books, userId, shopId));
  const hasOpenShift = onShift.length > 0;
  return {
    hasOpenShift,
    staff: hasOpenShift ? onShift : members.filter(({ outletId }) => outletId === shopId),
  };
}

interface ShopCardProps {
  shop: Outlet;
  canSendStock: boolean;
}

export function ShopCard({ shop, canSendStock }: ShopCardProps): ReactElement {
  const { t } = useTranslation();
  const syncTimes = useSyncTimes();
  const figures = useBooks(getShopFigures, shop.id, useToday());
  const { staff, hasOpenShift } = useBooks(selectShopStaff, shop.id);
  return (
    <OutletCard name={shop.name} state={t(hasOpenShift ? 'vans.shop.open' : 'vans.shop.closed')}>
      <FigureGrid kind="shop" figures={figures} />
      <DispatchesInTransit toOutletId={shop.id} />
      {syncTimes &&
        staff.map((member) => (
          <Row key={member.id} wrap>
            <Text variant="captionBold">{member.name}</Text>
            <SyncTimeBadge memberId={member.id} {...syncTimes} />
          </Row>
        ))}
      {canSendStock && (
        <Button
          label={t('vans.shop.send')}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(`/deliveries/send?toOutletId=${shop.id}`)}
        />
      )}
    </OutletCard>
  );
}
