// A panel centred over a backdrop.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, layout, radii } from '@/theme';

import { Surface } from '../layout/Surface';
import { createThemedStyles } from '../theme/styles';
import { Backdrop } from './Backdrop';

interface DialogPanelProps {
  onBackdropPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DialogPanel({ onBackdropPress, style, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onPress={onBackdropPress} />
      <Surface name="page" style={[styles.panel, style]}>
        {children}
      </Surface>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
  },
  panel: {
    width: '100%',
    maxWidth: layout.dialogMaxWidth,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: borderWidths.strong,
    borderColor: colors.outline,
  },
}));
