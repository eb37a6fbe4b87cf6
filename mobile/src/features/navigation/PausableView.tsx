// Hides its children and stops their updates without unmounting them. React's Activity is
// unsuitable: store hooks miss the changes made while it is hidden, and show stale figures.
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IsPausedContext, UpdateGate, UpdateGateContext } from '@/state/updateGate';

interface PausableViewProps {
  isPaused: boolean;
  children: ReactNode;
}

export function PausableView({ isPaused, children }: PausableViewProps): ReactElement {
  const [gate] = useState(() => new UpdateGate());
  const deferredIsPaused = useDeferredValue(isPaused);

  // Updates from a layout effect render before the next paint, so no stale figure is shown.
  useLayoutEffect(() => {
    if (isPaused) gate.pauseUpdates();
    else gate.resumeUpdates();
  }, [gate, isPaused]);

  return (
    <View style={[styles.container, isPaused && styles.hidden]}>
      <UpdateGateContext value={gate}>
        <IsPausedContext value={deferredIsPaused}>{children}</IsPausedContext>
      </UpdateGateContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Unlike `display`, these keep the layout. `visibility` also keeps the keyboard focus out.
  hidden: Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0 },
});
