// A pressable pill that reports an ongoing state at the top of a screen.
import type { ReactElement } from 'react';

import { spacing } from '@/theme';

import type { Action } from '../buttons/Button';
import { RaisedPressable } from '../buttons/RaisedPressable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import { type Status, STATUS_STYLES } from './statusStyles';

interface StatusCapsuleProps extends Action {
  status?: Status;
  icon?: IconName;
}

export function StatusCapsule({
  label,
  onPress,
  status = 'info',
  icon,
}: StatusCapsuleProps): ReactElement {
  const styles = useStyles();
  const { surface, icon: defaultIcon } = STATUS_STYLES[status];
  return (
    <RaisedPressable
      aria-live="polite"
      onPress={onPress}
      surface={surface}
      radius="card"
      shadow="none"
      contentStyle={styles.content}
    >
      <Icon name={icon ?? defaultIcon} />
      <Text variant="bodyBold">{label}</Text>
    </RaisedPressable>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  content: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
}));
