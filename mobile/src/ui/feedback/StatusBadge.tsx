// A status as a word and an icon, so that colour is never the only signal.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { Row } from '../layout/Row';
import { Surface } from '../layout/Surface';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { type Status, STATUS_STYLES } from './statusStyles';

interface StatusBadgeProps {
  status: Status;
  label: string;
  icon?: IconName;
}

export function StatusBadge({ status, label, icon }: StatusBadgeProps): ReactElement {
  const { surface, color, icon: defaultIcon } = STATUS_STYLES[status];
  // The outer row stops a column parent from stretching the pill.
  return (
    <Row>
      <Surface name={surface} style={styles.badge}>
        <Icon name={icon ?? defaultIcon} size="small" color={color} />
        <Text variant="badge" color={color}>
          {label}
        </Text>
      </Surface>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
