// The one saturated card of a screen, holding its answer or its most urgent job.
import type { ReactElement, ReactNode } from 'react';

import type { AccentColor } from '@/theme';

import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Figure } from '../text/Figure';
import { Text } from '../text/Text';
import { Card } from './Card';

interface LeadCardProps {
  color?: Exclude<AccentColor, 'red'>;
  overline?: string;
  title?: string;
  figure?: string;
  caption?: string;
  /** A control beside the figure. */
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function LeadCard({
  color = 'orange',
  overline,
  title,
  figure,
  caption,
  trailing,
  onPress,
  children,
}: LeadCardProps): ReactElement {
  const hasSummary = Boolean(overline || title || figure || caption);
  return (
    <Card
      surface={color}
      radius="lead"
      shadow="lead"
      padding="lg"
      gap="sm"
      groupLabel={overline}
      onPress={onPress}
    >
      {hasSummary && (
        <Row>
          <Column flex={1} gap="none">
            {overline ? <Text variant="overline">{overline}</Text> : null}
            {title ? <Text variant="sheetTitle">{title}</Text> : null}
            {figure ? <Figure size={trailing ? 'large' : 'lead'}>{figure}</Figure> : null}
            {caption ? <Text variant="captionBold">{caption}</Text> : null}
          </Column>
          {trailing}
        </Row>
      )}
      {children}
    </Card>
  );
}
