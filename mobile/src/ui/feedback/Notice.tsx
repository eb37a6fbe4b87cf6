// An inline message with an optional next step.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { type Action, Button } from '../buttons/Button';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Surface } from '../layout/Surface';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/themeContext';
import { type Status, STATUS_STYLES } from './statusStyles';

interface NoticeProps {
  status?: Status;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ status = 'info', title, message, action }: NoticeProps): ReactElement {
  const { surface, color, icon } = STATUS_STYLES[status];
  const borderColor = useTheme().textColors[surface][color];
  return (
    <Surface name={surface} style={[styles.notice, { borderColor }]}>
      <Row
        accessible
        role={status === 'error' ? 'alert' : 'note'}
        aria-live="polite"
        align="flex-start"
      >
        <Icon name={icon} color={color} />
        <Column flex={1} gap="none">
          {title ? <Text variant="bodyBold">{title}</Text> : null}
          <Text>{message}</Text>
        </Column>
      </Row>
      {action && <Button {...action} variant="secondary" size="small" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: borderWidths.thin,
  },
});
