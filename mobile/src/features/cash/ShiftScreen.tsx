// The member's own shift, and the shifts that they may see: open ones first, then the newest.
import { sortBy } from '@loafbook/core/collections';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember, usePermission } from '@/state/books';
import { useHistory } from '@/state/history';
import { useWorkingOutlet } from '@/state/outlets';
import { Screen, VirtualList } from '@/ui';

import { DeliveryLinks } from '../distribution/deliveries/DeliveryLinks';
import { ListHeading } from '../shared/export/ListHeading';
import { HistoryFooter } from '../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../shared/history/HistoryOfflineNotice';
import { joinDetails } from '../shared/names';
import { buildShiftsCsv } from './buildShiftsCsv';
import { CashLinks } from './CashLinks';
import { OwnShiftCard } from './OwnShiftCard';
import { ShiftRow } from './ShiftRow';

export function ShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, name } = useMember();
  const outlet = useWorkingOutlet('counter');
  const canSupervise = usePermission('supervise');
  const filter = canSupervise ? {} : { userId };
  const { entries, ...progress } = useHistory('shift', filter);
  const shifts = useMemo(
    () =>
      sortBy(
        entries.map(({ row }) => row),
        (shift) => (shift.status === 'open' ? 0 : 1)
      ),
    [entries]
  );
  const hasShifts = shifts.length > 0;

  return (
    <Screen title={t('cash.title')} overline={joinDetails(outlet?.name, name)} isScrollable={false}>
      <VirtualList
        items={shifts}
        getKey={(shift) => shift.id}
        renderRow={(shift) => <ShiftRow shift={shift} showsName={canSupervise} />}
        onEndReached={progress.loadMore}
        header={
          <>
            <OwnShiftCard />
            <CashLinks />
            <DeliveryLinks onOpen={(href) => router.navigate(href)} />
            {hasShifts && (
              <ListHeading
                label={t(canSupervise ? 'cash.list.everyone' : 'cash.list.own')}
                buildCsv={() => buildShiftsCsv(filter)}
              />
            )}
          </>
        }
        footer={
          <>
            {hasShifts && <HistoryOfflineNotice {...progress} />}
            <HistoryFooter {...progress} />
          </>
        }
      />
    </Screen>
  );
}
