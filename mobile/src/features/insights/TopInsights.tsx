// The dashboard's three highest ranked insights.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Button, ListCard, ListRow, SectionHeading } from '@/ui';

import { describeEmptyReport } from './describeInsight';
import { getInsightKey } from './insightLinks';
import { InsightRow } from './InsightRow';
import { useInsightReport } from './useInsightReport';

const TOP_INSIGHT_COUNT = 3;

function openInsights(): void {
  router.navigate('/insights');
}

export function TopInsights(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { salesDayCount, problems, patterns } = useInsightReport();
  const insights = [...problems, ...patterns].slice(0, TOP_INSIGHT_COUNT);
  const { title, message } = describeEmptyReport(salesDayCount);
  return (
    <>
      <SectionHeading>{t('insights.top')}</SectionHeading>
      <ListCard aria-label={t('insights.top')}>
        {insights.map((insight) => (
          <InsightRow key={getInsightKey(insight, today)} insight={insight} />
        ))}
        {insights.length === 0 && (
          <ListRow icon="zap" title={title} subtitle={message} hasChevron onPress={openInsights} />
        )}
      </ListCard>
      {insights.length > 0 && (
        <Button label={t('insights.seeAll')} variant="dashed" size="small" onPress={openInsights} />
      )}
    </>
  );
}
