// Restricts the stock list to one outlet. Hidden when the bakery has only one.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutletChip, type OutletChipProps } from '@/features/shared/OutletChip';
import { useOutlets } from '@/state/outlets';

export function OutletFilter(chipProps: OutletChipProps): ReactElement | null {
  if (useOutlets().length < 2) return null;
  return (
    <View style={styles.filter}>
      <OutletChip {...chipProps} />
    </View>
  );
}

// A long outlet name must leave room for the search field beside it.
const styles = StyleSheet.create({ filter: { maxWidth: '42%' } });
