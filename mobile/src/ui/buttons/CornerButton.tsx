// The round add button that floats over the bottom right corner of a screen.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme';

import { Icon } from '../text/Icon';
import type { Action } from './Button';
import { memoizeControl } from './memoizeControl';
import { RaisedPressable } from './RaisedPressable';

export const CORNER_BUTTON_SIZE = 60;

export const CornerButton = memoizeControl(function CornerButton({
  label,
  onPress,
}: Action): ReactElement {
  return (
    <RaisedPressable
      aria-label={label}
      isSingleTap
      onPress={onPress}
      surface="yellow"
      radius="pill"
      shadow="control"
      style={styles.button}
      contentStyle={styles.content}
    >
      <Icon name="plus" size="large" />
    </RaisedPressable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: layout.gutter,
    bottom: spacing.lg,
    width: CORNER_BUTTON_SIZE,
    height: CORNER_BUTTON_SIZE,
  },
  content: { alignItems: 'center', justifyContent: 'center' },
});
