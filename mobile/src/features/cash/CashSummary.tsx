// A shift's cash, line by line, and its other payment methods.
import type { Shift } from '@loafbook/core/cash/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatMoney } from '@/state/books';
import { spacing } from '@/theme';
import { Figure, ListCard, Row, Text } from '@/ui';

import { listSummaryLines } from './summaryLines';

interface CashSummaryProps {
  shift: Shift;
  isTrip?: boolean;
}

export function CashSummary({ shift, isTrip }: CashSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <ListCard aria-label={t('cash.tally.label')}>
      {listSummaryLines(shift, { isTrip }).map(([name, amount]) => (
        <Row key={name} accessible wrap justify="space-between" style={styles.line}>
          <Text variant={name === 'expected' ? 'rowTitle' : 'body'}>{t(`cash.tally.${name}`)}</Text>
          <Figure>{formatMoney(amount)}</Figure>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.xs } });
