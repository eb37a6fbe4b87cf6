// A one-line pill that reports an ongoing state at the top of a screen. Its touch target is taller
// than the pill.
import type { ReactElement } from 'react';

import { spacing } from '@/theme';

import type { Action } from '../buttons/Button';
import { FlatPressable } from '../buttons/FlatPressable';
import { RaisedSurface } from '../layout/RaisedSurface';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import { type Status, STATUS_STYLES } from './statusStyles';

interface StatusCapsuleProps extends Action {
  status?: Status;
  icon?: IconName;
  'aria-label'?: string;
}

export function StatusCapsule({
  label,
  status = 'info',
  icon,
  ...pressableProps
}: StatusCapsuleProps): ReactElement {
  const styles = useStyles();
  const { surface, icon: defaultIcon } = STATUS_STYLES[status];
  return (
    <FlatPressable {...pressableProps} isSingleTap aria-live="polite" style={styles.target}>
      <RaisedSurface surface={surface} radius="card" shadow="none" contentStyle={styles.content}>
        <Icon name={icon ?? defaultIcon} size="small" />
        <Text variant="captionBold" numberOfLines={1}>
          {label}
        </Text>
      </RaisedSurface>
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  target: { minHeight: sizes.target, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
}));
