// The heading above a card or a group of fields.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="overline" color="tertiary" style={styles.label}>
      {children}
    </Text>
  );
}

// Shifts the label towards the content that it names.
const styles = StyleSheet.create({ label: { marginTop: spacing.xxs, marginBottom: -spacing.xxs } });
