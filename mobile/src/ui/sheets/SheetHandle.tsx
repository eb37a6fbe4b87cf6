// The rounded top edge of a bottom sheet, with its drag indicator.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { Surface } from '../layout/Surface';
import { createThemedStyles } from '../theme/styles';

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <Surface name="page" style={styles.edge}>
      <View style={styles.indicator} />
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  edge: {
    height: radii.sheet,
    alignItems: 'center',
    marginHorizontal: -borderWidths.strong,
    borderWidth: borderWidths.strong,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderColor: colors.outline,
  },
  indicator: {
    width: 46,
    height: 6,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
}));
