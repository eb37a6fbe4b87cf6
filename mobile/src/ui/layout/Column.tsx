// A vertical flex container spaced by tokens.
import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const flexStyle = {
    flex,
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[flexStyle, style]} />;
}
