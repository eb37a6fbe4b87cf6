// The one saturated card of a screen, holding its answer or its most urgent job.
import type { ReactElement, ReactNode } from 'react';

import type { AccentColor } from '@/theme';

import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Figure } from '../text/Figure';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import { Card } from './Card';

/** With less room, `trailing` moves beneath the figure. */
const MIN_SUMMARY_WIDTH = 100;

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
  const styles = useStyles();
  // A pressable card's trailing element is only a chevron.
  const figureSize = trailing && !onPress ? 'large' : 'lead';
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
        <Row wrap>
          <Column flex={1} gap="none" style={styles.summary}>
            {overline ? <Text variant="overline">{overline}</Text> : null}
            {title ? <Text variant="sheetTitle">{title}</Text> : null}
            {figure ? <Figure size={figureSize}>{figure}</Figure> : null}
            {caption ? <Text variant="captionBold">{caption}</Text> : null}
          </Column>
          {trailing}
        </Row>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ scale }) => ({
  summary: { minWidth: MIN_SUMMARY_WIDTH * scale },
}));
