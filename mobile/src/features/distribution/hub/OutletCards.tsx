// The most urgent job, then a card for each van and shop.
import { getDayStart } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { findUrgentTrip } from '@loafbook/core/distribution/overview';
import { listOpenTrips } from '@loafbook/core/distribution/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, useToday } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { SectionHeading } from '@/ui';

import { IdleVanCard } from './IdleVanCard';
import { NoDriversNotice } from './NoDriversNotice';
import { NoVans } from './NoVans';
import { OpenTripCard } from './OpenTripCard';
import { ShopCard } from './ShopCard';
import { UrgentTripCard } from './UrgentTripCard';

export function OutletCards(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useBakery();
  const outlets = useOutlets();
  const openTrips = useBooks(listOpenTrips);
  const urgentTrip = useBooks(findUrgentTrip, getDayStart(useToday(), timeZone));
  const shops = outlets.filter(({ kind }) => kind === 'shop');
  const vans = outlets
    .filter(({ kind }) => kind === 'van')
    .map((van) => ({ van, trip: openTrips.find(({ outletId }) => outletId === van.id) }));
  const hasOtherSource = outlets.length - vans.length > 1;

  return (
    <>
      {urgentTrip && <UrgentTripCard trip={urgentTrip} />}
      {sortBy(vans, ({ trip }) => (trip ? 1 : 0)).map(({ van, trip }, index) => {
        const isLead = !urgentTrip && index === 0;
        return trip ? (
          <OpenTripCard key={van.id} van={van} trip={trip} isLead={isLead} />
        ) : (
          <IdleVanCard key={van.id} van={van} isLead={isLead} />
        );
      })}
      {vans.length === 0 ? <NoVans /> : <NoDriversNotice />}
      {shops.length > 0 && <SectionHeading>{t('vans.shops')}</SectionHeading>}
      {shops.map((shop) => (
        <ShopCard key={shop.id} shop={shop} canSendStock={hasOtherSource} />
      ))}
    </>
  );
}
