// The dark tab bar at the bottom of a phone screen.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

export interface NavigationItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
}

export interface NavigationProps<Key extends string> {
  items: readonly NavigationItem<Key>[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  items,
  selectedKey,
  onSelect,
}: NavigationProps<Key>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Surface name="page">
      <Surface name="bar" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items.map(({ key, label, icon }) => {
          const isSelected = key === selectedKey;
          return (
            <FlatPressable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <Surface name={isSelected ? 'yellow' : 'bar'} style={styles.capsule}>
                <Icon name={icon} color="secondary" />
              </Surface>
              <Text
                variant="badge"
                color={isSelected ? 'yellow' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </FlatPressable>
          );
        })}
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.lead,
    borderTopRightRadius: radii.lead,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  capsule: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
