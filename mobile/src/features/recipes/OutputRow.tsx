// One product of a recipe: how many a batch makes, what each costs and its margins.
import { formatDecimal } from '@loafbook/core/decimal';
import { getProductUnitCost, type RecipeCost } from '@loafbook/core/recipes/costing';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Column, Row, Text } from '@/ui';

import { MarginBadges } from './MarginBadges';
import { UnitCostLabel } from './UnitCostLabel';

interface OutputRowProps {
  product: Item;
  expectedUnits: number;
  cost?: RecipeCost;
}

export function OutputRow({ product, expectedUnits, cost }: OutputRowProps): ReactElement {
  const unitCost = cost ? getProductUnitCost(cost, product.id) : null;
  return (
    <Column gap="xxs" style={styles.row}>
      <Row justify="space-between">
        <Text variant="rowTitle">
          {formatDecimal(expectedUnits)} × {product.name}
        </Text>
        {cost && <UnitCostLabel unitCost={unitCost} />}
      </Row>
      {unitCost && <MarginBadges product={product} unitCost={unitCost} />}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
