// A van without a trip, and the ways to load it.
import { findLastLoad } from '@loafbook/core/distribution/overview';
import type { Outlet } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button } from '@/ui';

import { OutletCard } from './OutletCard';

export function IdleVanCard({ van, isLead }: { van: Outlet; isLead: boolean }): ReactElement {
  const { t } = useTranslation();
  const lastLoad = useBooks(findLastLoad, van.id);
  const size = isLead ? 'regular' : 'small';
  return (
    <OutletCard name={van.name} state={t('vans.van.states.idle')} isLead={isLead}>
      {lastLoad && (
        <Button
          label={t('vans.sameAsLastTime')}
          icon="repeat"
          size={size}
          variant={isLead ? 'dark' : 'secondary'}
          onPress={() => router.navigate(`/vans/load?vanId=${van.id}&prefill=lastLoad`)}
        />
      )}
      <Button
        label={t('vans.van.load')}
        icon="plus"
        size={size}
        variant={isLead && !lastLoad ? 'dark' : 'secondary'}
        onPress={() => router.navigate(`/vans/load?vanId=${van.id}`)}
      />
    </OutletCard>
  );
}
