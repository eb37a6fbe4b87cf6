// A product's units for the day, with the reason for them and a stepper to change them.
import { calculateAdjustment, type PlanLine } from '@loafbook/core/planning/bakePlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Chip, Column, Row, Stepper, Text } from '@/ui';

interface PlanLineRowProps {
  line: PlanLine;
  isToday: boolean;
  hasDayForecast: boolean;
  onAdjust: (adjustmentUnits: number) => void;
}

export function PlanLineRow({
  line,
  isToday,
  hasDayForecast,
  onAdjust,
}: PlanLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { item, source, adjustmentUnits } = line;
  const terms = [
    ['ordered', line.orderedUnits],
    [isToday ? 'expectedToday' : 'expected', line.expectedUnits ?? 0],
    ['added', adjustmentUnits],
    ['removed', -adjustmentUnits],
    [isToday ? 'availableToday' : 'available', line.availableUnits],
  ] as const;
  const reasons: string[] = terms
    .filter(([, units]) => units > 0)
    .map(([key, units]) => t(`planning.reasons.${key}`, { units }));
  if (hasDayForecast && line.expectedUnits === null) reasons.push(t('planning.reasons.noForecast'));

  return (
    <Column gap="xxs" style={styles.row}>
      <Row>
        <Column flex={1}>
          <Text variant="rowTitle">{item.name}</Text>
        </Column>
        <Stepper
          label={item.name}
          value={line.neededUnits}
          onChange={(units) => onAdjust(calculateAdjustment(line, units))}
        />
      </Row>
      <Text variant="caption" color="secondary">
        {reasons.join(' · ') || t('planning.reasons.none')}
      </Text>
      {source !== 'recipe' && line.neededUnits > 0 && (
        <Text variant="caption" color={source === 'purchase' ? 'teal' : 'red'}>
          {t(`planning.sources.${source}`)}
        </Text>
      )}
      {adjustmentUnits !== 0 && (
        <Row>
          <Chip icon="rotate-ccw" label={t('planning.reset')} onPress={() => onAdjust(0)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
