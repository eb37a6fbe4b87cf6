// Past runs for a range of days and, for Managers, their yield by recipe and by person.
import { addDays } from '@loafbook/core/calendar';
import { listLowYieldInsights } from '@loafbook/core/production/yieldReport';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRangeChip } from '@/features/shared/dates/DayRangeChip';
import { ExportButton } from '@/features/shared/export/ExportButton';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { useUrlFilter } from '@/features/shared/history/useUrlFilter';
import { getRowName, getUserName, joinDetails } from '@/features/shared/names';
import { OutletChip } from '@/features/shared/OutletChip';
import { useBooks, usePermission, useToday } from '@/state/books';
import { useHistory } from '@/state/history';
import { Chip, Notice, Row, Sheet, VirtualList, Segments } from '@/ui';

import { buildRunsCsv } from './buildRunsCsv';
import { YieldSummary } from './YieldSummary';
import { RunHistoryRow } from './RunHistoryRow';

const VIEWS = ['runs', 'byRecipe', 'byPerson'] as const;

export function RunHistorySheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const lastWeek = { from: addDays(today, -6), to: today };
  const filter = useUrlFilter('productionRun');
  const {
    from = lastWeek.from,
    to = lastWeek.to,
    outletId,
    recipeId = '',
    startedBy = '',
  } = filter;
  const range = { from, to };
  const filterLabel = joinDetails(
    useBooks(getRowName, 'recipe', recipeId),
    useBooks(getUserName, startedBy)
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('runs');
  const canSeeReports = usePermission('readFinance');
  const { entries, ...progress } = useHistory('productionRun', { ...filter, ...range });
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
      <Row wrap gap="xs">
        <DayRangeChip value={range} onChange={(days) => router.setParams({ ...days })} />
        <OutletChip outletId={outletId} onChange={(id) => router.setParams({ outletId: id })} />
        {view === 'runs' && filterLabel !== '' && (
          <Chip
            icon="x"
            isSelected
            label={filterLabel}
            onPress={() => router.setParams({ recipeId: undefined, startedBy: undefined })}
          />
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      title={t('production.history.title')}
      isScrollable={false}
      footer={
        view === 'runs' &&
        entries.length > 0 && (
          <ExportButton
            variant="secondary"
            buildCsv={() => buildRunsCsv({ ...filter, ...range })}
          />
        )
      }
    >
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
        <YieldSummary scope={{ ...range, outletId }} grouping={view} header={controls} />
      )}
    </Sheet>
  );
}
