// A horizontal bar filled to a fraction of its width.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type AccentColor, radii, spacing } from '@/theme';

import { Surface } from '../layout/Surface';
import { createThemedStyles } from '../theme/styles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  color?: AccentColor;
}

export function ProgressBar({ label, fraction, color = 'orange' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Surface name={color} style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: { borderRadius: radii.pill, backgroundColor: isDark ? colors.outline : colors.well },
  fill: { height: spacing.xs, borderRadius: radii.pill },
}));
