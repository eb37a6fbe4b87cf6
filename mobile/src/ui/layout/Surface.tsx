// A filled view that supplies its text colours to its descendants.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { SurfaceName } from '@/theme';

import { SurfaceContext, useTheme } from '../theme/themeContext';

interface SurfaceProps extends ViewProps {
  name: SurfaceName;
}

export function Surface({ name, style, ...viewProps }: SurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SurfaceContext value={name}>
      <View {...viewProps} style={[{ backgroundColor: colors[name] }, style]} />
    </SurfaceContext>
  );
}
