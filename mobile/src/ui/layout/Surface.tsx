// A filled view that supplies its text colours to its descendants.
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { SurfaceName } from '@/theme';

import { createThemedStyles, createTokenStyles } from '../theme/styles';
import { SurfaceContext } from '../theme/themeContext';

interface SurfaceProps extends ViewProps {
  name: SurfaceName;
  ref?: Ref<View>;
}

export function Surface({ name, style, ...viewProps }: SurfaceProps): ReactElement {
  const fillStyles = useFillStyles();
  return (
    <SurfaceContext value={name}>
      <View {...viewProps} style={[fillStyles[name], style]} />
    </SurfaceContext>
  );
}

const useFillStyles = createThemedStyles(({ colors }) =>
  createTokenStyles(colors, (backgroundColor) => ({ backgroundColor }))
);
