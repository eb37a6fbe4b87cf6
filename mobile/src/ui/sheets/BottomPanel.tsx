// A panel that slides up from the bottom edge and closes when its handle is swiped down.
import BottomSheet, { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing, springs } from '@/theme';

import { InputComponentContext } from '../fields/InputComponentContext';
import { Column } from '../layout/Column';
import { Surface } from '../layout/Surface';
import { useIsMotionReduced } from '../theme/themeContext';
import { Backdrop } from './Backdrop';
import { SheetHandle } from './SheetHandle';

const SNAP_POINTS = ['100%'];

// The sheet resizes for the keyboard only with its own input, which throws on blur in a browser.
const SHEET_INPUT = { Input: Platform.OS === 'web' ? TextInput : BottomSheetTextInput };

interface BottomPanelProps {
  /** Resolves to false when the user chooses to keep the panel open. */
  onRequestClose: () => Promise<boolean> | void;
  children: ReactNode;
}

export function BottomPanel({ onRequestClose, children }: BottomPanelProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const topInset = insets.top + spacing.xxl;
  // The sheet corrects this estimate once it is measured, and opens a frame sooner with it.
  const containerLayout = useSharedValue({
    height: useSafeAreaFrame().height - topInset,
    offset: { top: topInset, right: 0, bottom: 0, left: 0 },
  });

  // The sheet rebuilds its gestures and worklets whenever `onClose` changes.
  const handleSwipeClose = useStableCallback(async () => {
    if ((await onRequestClose()) === false) sheetRef.current?.expand();
  });

  return (
    <GestureHandlerRootView>
      <Backdrop onPress={onRequestClose} />
      <BottomSheet
        ref={sheetRef}
        snapPoints={SNAP_POINTS}
        topInset={topInset}
        containerLayoutState={containerLayout}
        enableDynamicSizing={false}
        enablePanDownToClose
        // Removes overflow clipping: a browser would scroll the clipped container to a focused input.
        detached={Platform.OS === 'web'}
        enableOverDrag={false}
        // Scrolling a form back to its top must not dismiss it.
        enableContentPanningGesture={false}
        keyboardBehavior="extend"
        // animateOnMount stays on: without it the sheet never opens if its handle is measured last.
        animationConfigs={springs.sheet}
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        // By default the library exposes the whole content as a single slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={handleSwipeClose}
      >
        <Column flex={1}>
          {/* Absolute, so that a virtualised list has a bounded height before the sheet is measured. */}
          <Surface
            name="page"
            style={[
              StyleSheet.absoluteFill,
              { paddingLeft: insets.left, paddingRight: insets.right },
            ]}
          >
            <InputComponentContext value={SHEET_INPUT}>{children}</InputComponentContext>
          </Surface>
        </Column>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
