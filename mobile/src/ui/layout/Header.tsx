// The overline, title and action buttons at the top of a screen or sheet.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing, type TextColor } from '@/theme';

import type { Action } from '../buttons/Button';
import { FlatPressable } from '../buttons/FlatPressable';
import { FittedTitle } from '../text/FittedTitle';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Row } from './Row';

/** Up to this length, a title shrinks to fit instead of wrapping or breaking within a word. */
const MAX_SINGLE_LINE_TITLE_LENGTH = 16;
/** A longer title, such as an item's name, is set smaller so that it is not truncated. */
const MAX_LARGE_TITLE_LENGTH = 24;

export interface HeaderContent {
  title: string;
  overline?: string;
  overlineColor?: TextColor;
  /** Makes the overline and title a button that opens a picker, where an icon button would not fit. */
  titleAction?: Action;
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
  titleAction,
  actions,
  children,
}: HeaderProps): ReactElement {
  const titleBlock = (
    <>
      {overline ? (
        <Text variant="overline" color={overlineColor} numberOfLines={2}>
          {overline}
        </Text>
      ) : null}
      <Row gap="xxs">
        {title.length <= MAX_SINGLE_LINE_TITLE_LENGTH ? (
          <FittedTitle variant={titleVariant}>{title}</FittedTitle>
        ) : (
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : titleVariant}
            numberOfLines={4}
          >
            {title}
          </Text>
        )}
        {titleAction && <Icon name="chevron-down" />}
      </Row>
    </>
  );
  return (
    <Row style={styles.header}>
      {titleAction ? (
        <FlatPressable
          role="button"
          aria-label={[title, overline, titleAction.label].filter(Boolean).join(', ')}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleBlock}
        </FlatPressable>
      ) : (
        <View style={styles.title}>{titleBlock}</View>
      )}
      {actions}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
