// The overline, title and action buttons at the top of a screen or sheet.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing, type TextColor } from '@/theme';

import { Text } from '../text/Text';
import { Column } from './Column';
import { Row } from './Row';

/** A longer title, such as an item's name, is set smaller so that it is not truncated. */
const MAX_LARGE_TITLE_LENGTH = 24;

export interface HeaderContent {
  title: string;
  overline?: string;
  overlineColor?: TextColor;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
}

interface HeaderProps extends HeaderContent {
  titleVariant: 'screenTitle' | 'sheetTitle';
  /** The container's own buttons, which follow `actions`. */
  children: ReactNode;
}

export function Header({
  title,
  titleVariant,
  overline,
  overlineColor = 'tertiary',
  actions,
  children,
}: HeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column flex={1} gap="none">
        {overline ? (
          <Text variant="overline" color={overlineColor} numberOfLines={2}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : titleVariant}
          numberOfLines={4}
        >
          {title}
        </Text>
      </Column>
      {actions}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
});
