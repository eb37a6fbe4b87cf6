// Slides a card to the right to reveal `label`, and calls `onSwipe` if it is released far enough.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing, springs } from '@/theme';
import { Icon, Surface, Text, useHaptics, useIsMotionReduced } from '@/ui';

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 96;

interface SwipeActionProps {
  label: string;
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeAction({ label, onSwipe, children }: SwipeActionProps): ReactElement {
  const playHaptic = useHaptics();
  const isMotionReduced = useIsMotionReduced();
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      if (offset.get() < COMMIT_DISTANCE && translationX >= COMMIT_DISTANCE) {
        scheduleOnRN(playHaptic, 'select');
      }
      offset.set(Math.max(translationX, 0));
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= COMMIT_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(isMotionReduced ? 0 : withSpring(0, springs.sheet));
    });
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const underlayStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, underlayStyle]}>
        <Surface name="yellow" style={styles.underlay}>
          <Icon name="arrow-right" />
          <Text variant="chip">{label}</Text>
        </Surface>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    borderRadius: radii.lead,
  },
});
