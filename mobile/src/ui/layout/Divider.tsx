// The thin rule between rows.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { borderWidths } from '@/theme';

import { createThemedStyles } from '../theme/styles';

export const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
});

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: borderWidths.thin, backgroundColor: colors.divider },
}));
