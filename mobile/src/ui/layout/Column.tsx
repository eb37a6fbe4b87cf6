// A vertical flex container spaced by tokens.
import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

import { createTokenStyles } from '../theme/styles';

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
  const flexStyles = [
    gapStyles[gap],
    padding && paddingStyles[padding],
    align && alignStyles[align],
    justify && { justifyContent: justify },
    flex !== undefined && (flex === 1 ? styles.fill : { flex }),
  ];
  return <View {...viewProps} style={[flexStyles, style]} />;
}

export const gapStyles = createTokenStyles(spacing, (gap) => ({ gap }));
export const paddingStyles = createTokenStyles(spacing, (padding) => ({ padding }));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const styles = StyleSheet.create({ fill: { flex: 1 } });
