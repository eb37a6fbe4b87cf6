// An insight's headline, which opens the screen to act on.
import type { Insight } from '@loafbook/core/insights/insightReport';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBooks, useToday } from '@/state/books';
import { ListRow } from '@/ui';

import { describeInsight } from './describeInsight';
import { getInsightHref, INSIGHT_ICONS } from './insightLinks';

export function InsightRow({ insight }: { insight: Insight }): ReactElement {
  const today = useToday();
  const { headline } = useBooks(describeInsight, insight);
  return (
    <ListRow
      icon={INSIGHT_ICONS[insight.kind]}
      title={headline}
      titleVariant="body"
      hasChevron
      onPress={() => router.push(getInsightHref(insight, today))}
    />
  );
}
