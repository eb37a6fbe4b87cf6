// The lead card that lists what an override allows, with the figure of each.
import type { OverridableReason } from '@loafbook/core/records/override';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Column, Figure, LeadCard, Text } from '@/ui';

import { describeRefusals } from './describeRefusals';

interface OverrideSummaryProps {
  refusals: OverridableReason[];
  /** With a reason the card is compact, which leaves room for the keypad. */
  reason?: string;
}

export function OverrideSummary({ refusals, reason }: OverrideSummaryProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useBooks(describeRefusals, refusals);
  return (
    <LeadCard color="yellow">
      {reason ? (
        <Column gap="none">
          {summaries.map(({ title, figure }, index) => (
            <Text key={index} variant="bodyBold">
              {t('override.compactSummary', { title, figure })}
            </Text>
          ))}
          <Text>{reason}</Text>
        </Column>
      ) : (
        summaries.map(({ title, figure, detail }, index) => (
          <Column key={index} gap="none">
            <Text variant="overline">{title}</Text>
            <Figure size="large">{figure}</Figure>
            <Text variant="captionBold">{detail}</Text>
          </Column>
        ))
      )}
    </LeadCard>
  );
}
