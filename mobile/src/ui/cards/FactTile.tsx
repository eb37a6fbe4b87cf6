// A small card with one labelled figure. Tiles in a Row share its width equally.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TextColor } from '@/theme';

import { Row } from '../layout/Row';
import { Figure } from '../text/Figure';
import { Text } from '../text/Text';
import { Card } from './Card';

interface FactTileProps {
  label: string;
  value: string | number;
  valueColor?: TextColor;
  badge?: ReactNode;
  caption?: string | null;
  onPress?: () => void;
}

export function FactTile({
  label,
  value,
  valueColor,
  badge,
  caption,
  onPress,
}: FactTileProps): ReactElement {
  return (
    <Card gap="xxs" groupLabel={label} onPress={onPress} style={styles.tile}>
      <Text variant="overline" color="tertiary">
        {label}
      </Text>
      <Row gap="xxs" justify="space-between" wrap>
        <Figure size="medium" color={valueColor}>
          {value}
        </Figure>
        {badge}
      </Row>
      {caption ? (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignSelf: 'stretch' } });
