// Took, sold, back and short for each product. An open trip shows only took and sold.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Column, Figure, ListCard, Row, StatusBadge, Text } from '@/ui';

import { describeExtraCounts, describeLine } from './describeSettlement';
import type { NamedTripLine } from './tripDetails';

const OPEN_COLUMNS = ['accepted', 'sold'] as const;
const CLOSED_COLUMNS = [...OPEN_COLUMNS, 'broughtBack', 'shortage'] as const;
const COLUMN_FLEX = { name: 2.2, accepted: 1, sold: 1, broughtBack: 1, shortage: 1.3 };

interface TripCountsTableProps {
  lines: readonly NamedTripLine[];
  isClosed: boolean;
}

export function TripCountsTable({ lines, isClosed }: TripCountsTableProps): ReactElement {
  const { t } = useTranslation();
  const columns = isClosed ? CLOSED_COLUMNS : OPEN_COLUMNS;

  function renderCount(column: (typeof CLOSED_COLUMNS)[number], units: number): ReactElement {
    if (column !== 'shortage' || units === 0) return <Figure>{units}</Figure>;
    return units > 0 ? (
      <StatusBadge status="error" label={String(units)} />
    ) : (
      <StatusBadge status="warning" icon="plus" label={String(-units)} />
    );
  }

  return (
    <ListCard aria-label={t('trip.table.label')}>
      <Row aria-hidden style={[styles.line, styles.cells]}>
        <Column flex={COLUMN_FLEX.name} />
        {columns.map((column) => (
          <Column key={column} flex={COLUMN_FLEX[column]}>
            <Text variant="captionBold" color="tertiary" align="right">
              {t(`trip.table.${column}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {lines.map((line) => (
        <Column
          key={line.id}
          accessible
          role="group"
          aria-label={describeLine(line, isClosed)}
          gap="xxs"
          style={styles.line}
        >
          <Row style={styles.cells}>
            <Column flex={COLUMN_FLEX.name}>
              <Text variant="bodyBold">{line.name}</Text>
            </Column>
            {columns.map((column) => (
              <Row key={column} flex={COLUMN_FLEX[column]} justify="flex-end">
                {renderCount(column, line[column])}
              </Row>
            ))}
          </Row>
          {describeExtraCounts(line) !== '' && (
            <Text variant="caption" color="secondary">
              {describeExtraCounts(line)}
            </Text>
          )}
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.xs }, cells: { gap: 0 } });
