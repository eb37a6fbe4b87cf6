// Past runs for a range of days and, for Managers, their yield by recipe and by person.
import { addDays, type DayRange } from '@loafbook/core/calendar';
import { listLowYieldInsights } from '@loafbook/core/production/yieldReport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRangeChip } from '@/features/shared/dates/DayRangeChip';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { usePermission, useToday } from '@/state/books';
import { useHistory } from '@/state/history';
import { Notice, Row, Sheet, VirtualList, Segments } from '@/ui';

import { YieldSummary } from './YieldSummary';
import { RunHistoryRow } from './RunHistoryRow';

const VIEWS = ['runs', 'byRecipe', 'byPerson'] as const;

export function RunHistorySheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const lastWeek = { from: addDays(today, -6), to: today };
  const [range, setRange] = useState<DayRange>(lastWeek);
  const [view, setView] = useState<(typeof VIEWS)[number]>('runs');
  const canSeeReports = usePermission('readFinance');
  const { entries, ...progress } = useHistory('productionRun', range);
  const isComplete = progress.status === 'complete';
  const redRunCount = listLowYieldInsights(entries).length;
  const controls = (
    <>
      {canSeeReports && (
        <Segments
          label={t('production.history.view')}
          options={VIEWS.map((value) => ({ value, label: t(`production.history.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Row>
        <DayRangeChip value={range} onChange={setRange} onClear={() => setRange(lastWeek)} />
      </Row>
    </>
  );

  return (
    <Sheet title={t('production.history.title')} isScrollable={false}>
      {view === 'runs' ? (
        <VirtualList
          items={entries}
          getKey={({ row }) => row.id}
          renderRow={(entry) => <RunHistoryRow entry={entry} />}
          header={
            <>
              {controls}
              <HistoryOfflineNotice {...progress} />
              {redRunCount > 0 && (
                <Notice
                  status="error"
                  message={t('production.history.redRuns', { count: redRunCount })}
                />
              )}
            </>
          }
          empty={isComplete && <Notice message={t('production.history.empty')} />}
          footer={<HistoryFooter {...progress} />}
          onEndReached={progress.status === 'partial' ? progress.loadMore : undefined}
        />
      ) : (
        <YieldSummary
          range={range}
          grouping={view}
          header={controls}
          completeEntries={isComplete ? entries : undefined}
        />
      )}
    </Sheet>
  );
}
