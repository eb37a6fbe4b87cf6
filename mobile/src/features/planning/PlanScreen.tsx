// The bake plan for the day in the URL, or else for the default day.
import { formatDay } from '@loafbook/core/calendar';
import { getDefaultPlanDay, type PlanLine } from '@loafbook/core/planning/bakePlan';
import type { PlannedRun } from '@loafbook/core/planning/batches';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/features/shared/export/ExportButton';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { useToday } from '@/state/books';
import { EmptyState, Notice, Screen, Segments, VirtualList } from '@/ui';

import { DaySummary } from './DaySummary';
import { DayTiles } from './DayTiles';
import { HistoryNotice } from './HistoryNotice';
import { buildPlanLinesCsv, buildPlannedRunsCsv } from './planCsv';
import { PlanLineRow } from './PlanLineRow';
import { PlannedRunRow } from './PlannedRunRow';
import { useWeekPlan } from './useWeekPlan';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ day?: string }>();
  const { dayPlans, historyStatus, setAdjustment } = useWeekPlan();
  // In a shared list, a new run would move its Start button under the stepper being tapped.
  const [view, setView] = useState<'products' | 'runs'>('products');
  const days = dayPlans.map((dayPlan) => dayPlan.day);
  const day =
    params.day && days.includes(params.day) ? params.day : getDefaultPlanDay(dayPlans, today);
  const plan = dayPlans[days.indexOf(day)];

  function changeView(nextView: typeof view): void {
    // Starting a run can change the default day, so the visible day is stored in the URL first.
    router.setParams({ day });
    setView(nextView);
  }

  if (!plan?.lines.length) {
    return (
      <Screen title={t('planning.title')}>
        <EmptyState
          title={t('planning.empty.title')}
          message={t('planning.empty.message')}
          action={{ label: t('planning.empty.action'), onPress: () => router.navigate('/stock') }}
        />
      </Screen>
    );
  }
  const rows = view === 'runs' ? plan.runs : plan.lines;
  const buildCsv = view === 'runs' ? buildPlannedRunsCsv : buildPlanLinesCsv;
  return (
    <Screen
      title={t('planning.title')}
      overline={formatDay(day, 'withWeekday')}
      isScrollable={false}
    >
      <VirtualList<PlanLine | PlannedRun>
        items={rows}
        getKey={(row) => ('item' in row ? row.item.id : row.recipe.id)}
        empty={<Notice message={t('planning.runs.none')} />}
        header={
          <>
            <DayTiles
              days={days}
              value={day}
              onChange={(nextDay) => router.setParams({ day: nextDay })}
            />
            <HistoryNotice status={historyStatus} />
            <DaySummary plan={plan} />
            <Segments
              label={t('planning.view')}
              options={[
                { value: 'products', label: t('planning.products') },
                { value: 'runs', label: t('planning.runs.title', { runCount: plan.runs.length }) },
              ]}
              value={view}
              onChange={changeView}
            />
            {view === 'runs' && <WorkingOutletField />}
          </>
        }
        footer={
          rows.length > 0 && <ExportButton variant="secondary" buildCsv={() => buildCsv(plan)} />
        }
        renderRow={(row) =>
          'item' in row ? (
            <PlanLineRow
              // A recycled row must not keep the text typed for another product or day.
              key={`${day}:${row.item.id}`}
              line={row}
              isToday={day === today}
              hasDayForecast={plan.basis === 'history'}
              onAdjust={(units) => setAdjustment(day, row.item.id, units)}
            />
          ) : (
            // A row holds one record id, so a changed run needs a new row.
            <PlannedRunRow key={`${day}:${row.recipe.id}:${row.batches}`} run={row} day={day} />
          )
        }
      />
    </Screen>
  );
}
