// The bake plan for the day in the URL, or else for tomorrow.
import { addDays, formatDay } from '@loafbook/core/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { EmptyState, Screen, SectionLabel, VirtualList } from '@/ui';

import { DaySummary } from './DaySummary';
import { DayTiles } from './DayTiles';
import { HistoryNotice } from './HistoryNotice';
import { PlanLineRow } from './PlanLineRow';
import { useBakePlan } from './useBakePlan';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ day?: string }>();
  const { dayPlans, historyStatus, setAdjustment } = useBakePlan();
  const days = dayPlans.map((dayPlan) => dayPlan.day);
  const day = params.day && days.includes(params.day) ? params.day : addDays(today, 1);
  const plan = dayPlans[days.indexOf(day)];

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
  return (
    <Screen
      title={t('planning.title')}
      overline={formatDay(day, 'withWeekday')}
      isScrollable={false}
    >
      <VirtualList
        items={plan.lines}
        getKey={({ item }) => item.id}
        header={
          <>
            <DayTiles
              days={days}
              value={day}
              onChange={(nextDay) => router.setParams({ day: nextDay })}
            />
            <HistoryNotice status={historyStatus} />
            <DaySummary plan={plan} />
            <SectionLabel>{t('planning.products')}</SectionLabel>
          </>
        }
        renderRow={(line) => (
          <PlanLineRow
            // A recycled row must not keep the text typed for another product or day.
            key={`${day}:${line.item.id}`}
            line={line}
            isToday={day === today}
            hasDayForecast={plan.basis === 'history'}
            onAdjust={(units) => setAdjustment(day, line.item.id, units)}
          />
        )}
      />
    </Screen>
  );
}
