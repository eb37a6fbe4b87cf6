// What a screen shows before it has content: a drawing, a headline, a sentence and the next step.
import type { ReactElement } from 'react';

import { type Action, Button } from '../buttons/Button';
import { Drawing, type DrawingName } from '../drawings/Drawing';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';
import { LeadCard } from './LeadCard';

interface EmptyStateProps {
  drawing?: DrawingName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  drawing = 'loaf',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <LeadCard color="yellow">
      <Column gap="xs" align="center" padding="xs">
        <Drawing name={drawing} size={120} />
        <Text role="heading" aria-level={2} variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Column>
      {action && <Button {...action} variant="dark" />}
    </LeadCard>
  );
}
