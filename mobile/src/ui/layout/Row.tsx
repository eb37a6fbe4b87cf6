// A horizontal flex container spaced by tokens.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ wrap, style, ...flexProps }: RowProps): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...flexProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
