// The thin rule between rows.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { borderWidths } from '@/theme';

import { useTheme } from '../theme/themeContext';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: borderWidths.thin, backgroundColor: colors.divider }} />;
}
