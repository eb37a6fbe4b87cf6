// A single choice among chips that fill the row and scroll when they overflow it.
import { sumBy } from '@loafbook/core/arithmetic';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { type AccentColor, layout, spacing } from '@/theme';

import type { IconName } from '../text/Icon';
import { useTheme } from '../theme/themeContext';
import { Chip } from './Chip';

/** The characters that fit across a 360 px phone, where each chip's padding takes about four. */
const ROW_CHARACTER_COUNT = 44;
const PADDING_CHARACTER_COUNT = 4;

export interface SegmentChoice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: AccentColor;
}

interface SegmentsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentChoice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  color?: AccentColor;
  /** Extends the scroll area over the body's side padding. Pass false in a row or a card. */
  isEdgeToEdge?: boolean;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  color,
  isEdgeToEdge = true,
}: SegmentsProps<Value>): ReactElement {
  const overflow = isEdgeToEdge ? layout.gutter : spacing.xxs;
  const scrollViewRef = useRef<ScrollView>(null);
  const isMountedRef = useRef(false);
  const characterCount = sumBy(options, (option) => option.label.length + PADDING_CHARACTER_COUNT);
  const { scale } = useTheme();
  const isDense = !useIsWide() && characterCount * scale > ROW_CHARACTER_COUNT;
  const isFirstSelected = options[0]?.value === value;
  const isLastSelected = options.at(-1)?.value === value;

  // A selection at either end may be outside the visible part of the row.
  useEffect(() => {
    const scrollView = scrollViewRef.current;
    // A row mounts at its start, and scrolling it there would force a layout.
    if (isFirstSelected && isMountedRef.current) scrollView?.scrollTo({ x: 0, animated: false });
    else if (isLastSelected) scrollView?.scrollToEnd({ animated: false });
    isMountedRef.current = true;
  }, [isFirstSelected, isLastSelected]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -overflow }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: overflow }]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          color={option.color ?? color}
          isDense={isDense}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xxs },
  // The vertical padding keeps the focus ring from being clipped.
  content: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.xxs },
});
