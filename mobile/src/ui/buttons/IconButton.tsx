// An icon-only button: a raised square for headers, or a flat circle for rows.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';

import { CountBadge } from '../feedback/CountBadge';
import { Icon, type IconName } from '../text/Icon';
import { createThemedStyles, selectStyles } from '../theme/styles';
import type { Action } from './Button';
import { memoizeControl } from './memoizeControl';
import { RaisedPressable } from './RaisedPressable';

interface IconButtonProps extends Action {
  icon: IconName;
  shape?: 'square' | 'circle';
  badgeCount?: number;
  isDisabled?: boolean;
  /** Pass false for a button that is meant to be tapped in quick succession. */
  isSingleTap?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  shape = 'square',
  badgeCount = 0,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCircle = shape === 'circle';
  return (
    <RaisedPressable
      isSingleTap
      {...pressableProps}
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
      radius={isCircle ? 'pill' : 'button'}
      shadow={isCircle ? 'none' : 'control'}
      contentStyle={selectStyles(styles, 'content', { circle: isCircle })}
    >
      <Icon name={icon} />
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </RaisedPressable>
  );
});

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  content: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.controlEdge,
  },
  circle: { width: sizes.target, height: sizes.target },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
