// A run's products with their expected units, and their actual units once packed.
import { formatDecimal } from '@loafbook/core/decimal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { Text } from '@/ui';

import type { NamedOutput } from '../runView';

interface RunOutputsProps {
  outputs: NamedOutput[];
  /** Hides the expected units, because counts are blind. */
  isAwaitingCount: boolean;
}

export function RunOutputs({ outputs, isAwaitingCount }: RunOutputsProps): ReactElement {
  const { t } = useTranslation();
  if (isAwaitingCount) {
    const names = outputs.map(({ name }) => name).join(', ');
    return <Text color="secondary">{t('production.toCount', { names })}</Text>;
  }
  return (
    <View style={styles.row}>
      {outputs.map(({ id, name, expected, actual }) => (
        <Text key={id} color="secondary">
          <Text variant="figureSmall">{formatDecimal(actual ?? expected)}</Text>{' '}
          {actual === null
            ? t('production.ofProduct', { name })
            : t('production.ofExpected', { expected: formatDecimal(expected), name })}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
