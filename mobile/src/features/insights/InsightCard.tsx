// An insight with its amount and evidence, which opens the screen to act on.
import type { Insight } from '@loafbook/core/insights/insightReport';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { Card, Column, Figure, Icon, LeadCard, Row, Text } from '@/ui';

import { describeInsight } from './describeInsight';
import { getInsightHref, INSIGHT_ICONS } from './insightLinks';

interface InsightCardProps {
  insight: Insight;
  isLead: boolean;
}

export function InsightCard({ insight, isLead }: InsightCardProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { headline, evidence } = useBooks(describeInsight, insight);
  const { kind, amount } = insight;
  const Container = isLead ? LeadCard : Card;
  const actionColor = isLead ? 'primary' : 'orange';
  return (
    <Container onPress={() => router.push(getInsightHref(insight, today))}>
      <Row>
        <Icon name={INSIGHT_ICONS[kind]} />
        <Text variant={isLead ? 'cardTitle' : 'rowTitle'}>{headline}</Text>
      </Row>
      <Column gap="none">
        <Figure size={isLead ? 'lead' : 'medium'}>{formatMoney(amount)}</Figure>
        <Text variant="overline" color="tertiary">
          {t(`insights.${kind}.amountLabel`)}
        </Text>
      </Column>
      <Text color="secondary">{evidence}</Text>
      <Row gap="xxs">
        <Text variant="chip" color={actionColor}>
          {t(`insights.${kind}.action`)}
        </Text>
        <Icon name="arrow-right" size="small" color={actionColor} />
      </Row>
    </Container>
  );
}
