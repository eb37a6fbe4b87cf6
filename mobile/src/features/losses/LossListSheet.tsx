// The losses behind a total, newest first. The URL may name a `cause` or a `userId`.
import { LOSS_GROUP_FIELDS } from '@loafbook/core/finance/lossReport';
import { LOSS_CAUSES } from '@loafbook/core/finance/tables';
import { sumMoney } from '@loafbook/core/money';
import { idSchema } from '@loafbook/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportScope } from '@/features/reports/useReportScope';
import { ListHeading } from '@/features/shared/export/ListHeading';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { getUserName, joinDetails } from '@/features/shared/names';
import { useBooks, useFormatMoney } from '@/state/books';
import { useHistory } from '@/state/history';
import { useTotals } from '@/state/totals';
import { LeadCard, Notice, Sheet, VirtualList } from '@/ui';

import { buildLossListCsv } from './buildLossListCsv';
import { describeCause } from './describeCause';
import { LossRow } from './LossRow';

export function LossListSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const params = useLocalSearchParams();
  const cause = LOSS_CAUSES.find((candidate) => candidate === params.cause);
  const userId = idSchema.safeParse(params.userId).data;
  const userName = useBooks(getUserName, userId ?? '');
  const { scope, scopeLabel } = useReportScope();
  const filter = { ...scope, cause, userId };
  const { entries, ...progress } = useHistory('loss', filter);
  const { sums, status } = useTotals('lossTotal', scope, LOSS_GROUP_FIELDS);
  const total = sumMoney(
    sums.filter((sum) => (!cause || sum.cause === cause) && (!userId || sum.userId === userId)),
    ({ amount }) => amount
  );

  return (
    <Sheet
      title={joinDetails(cause && describeCause(cause, total), userName) || t('losses.title')}
      overline={scopeLabel}
      isScrollable={false}
    >
      <VirtualList
        items={entries}
        getKey={({ row }) => row.id}
        renderRow={({ row }) => <LossRow loss={row} />}
        header={
          <>
            {status === 'complete' && (
              <LeadCard
                color={total > 0 ? 'orange' : undefined}
                overline={t(total < 0 ? 'losses.recovered' : 'losses.lost')}
                figure={formatMoney(total)}
              />
            )}
            <HistoryOfflineNotice {...progress} />
            {entries.length > 0 && (
              <ListHeading
                label={t('exports.headings.newestFirst')}
                buildCsv={() => buildLossListCsv(filter)}
              />
            )}
          </>
        }
        empty={progress.status === 'complete' && <Notice message={t('losses.empty.title')} />}
        footer={<HistoryFooter {...progress} />}
        onEndReached={progress.status === 'partial' ? progress.loadMore : undefined}
      />
    </Sheet>
  );
}
