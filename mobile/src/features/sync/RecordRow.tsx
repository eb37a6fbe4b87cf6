// One record in the queue or in Review.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatMoney } from '@/state/books';
import { spacing } from '@/theme';
import { Column, Figure, FlatPressable, Icon, Row, Text } from '@/ui';

import type { RecordDescription } from './describeRecord';

interface RecordRowProps {
  description: RecordDescription;
  /** When it was made, and by whom. */
  caption: string;
  onPress?: () => void;
  children: ReactNode;
}

export function RecordRow({
  description,
  caption,
  onPress,
  children,
}: RecordRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  const { title, subtitle, amount } = description;
  const content = (
    <Column gap="xs" style={styles.content}>
      <Column gap="none">
        <Row gap="xs">
          <Column flex={1}>
            <Text variant="rowTitle">{title}</Text>
          </Column>
          {amount !== undefined && <Figure>{formatMoney(amount)}</Figure>}
          {onPress && <Icon name="chevron-right" />}
        </Row>
        {subtitle ? <Text numberOfLines={2}>{subtitle}</Text> : null}
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      {children}
    </Column>
  );
  return onPress ? (
    <FlatPressable isSingleTap onPress={onPress}>
      {content}
    </FlatPressable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
