// Every insight: problems by the money at stake, then sales patterns.
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { EmptyState, Screen, SectionHeading } from '@/ui';

import { describeEmptyReport } from './describeInsight';
import { InsightCard } from './InsightCard';
import { getInsightKey } from './insightLinks';
import { useInsightReport } from './useInsightReport';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { salesDayCount, problems, patterns } = useInsightReport();
  const insights = [...problems, ...patterns];
  return (
    <Screen
      title={t('insights.title')}
      overline={t('insights.overline', { count: problems.length })}
    >
      {insights.map((insight, index) => (
        <Fragment key={getInsightKey(insight, today)}>
          {index === problems.length && <SectionHeading>{t('insights.patterns')}</SectionHeading>}
          <InsightCard insight={insight} isLead={index === 0} />
        </Fragment>
      ))}
      {insights.length === 0 && (
        <EmptyState
          drawing="pie"
          {...describeEmptyReport(salesDayCount)}
          action={{ label: t('insights.openTill'), onPress: () => router.navigate('/till') }}
        />
      )}
    </Screen>
  );
}
