// A labelled on/off switch. The whole row is the touch target.
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { borderWidths, radii, springs } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { ListRow } from '../lists/ListRow';
import { createThemedStyles } from '../theme/styles';
import { useIsMotionReduced } from '../theme/themeContext';

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, isDisabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const offset = value ? THUMB_SIZE : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: isMotionReduced ? offset : withSpring(offset, springs.toggle) }],
  }));
  const track = (
    <Surface name={value ? 'teal' : 'well'} style={styles.track}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </Surface>
  );
  return (
    <FlatPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} trailing={track} />
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const border = {
    borderRadius: radii.pill,
    borderWidth: borderWidths.strong,
    borderColor: colors.controlEdge,
  };
  return {
    track: {
      ...border,
      width: 2 * (THUMB_SIZE + TRACK_PADDING + borderWidths.strong),
      padding: TRACK_PADDING,
    },
    thumb: { ...border, width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.textOnBar },
  };
});
