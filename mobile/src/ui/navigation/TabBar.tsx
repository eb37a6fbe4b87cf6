// The dark tab bar at the bottom of a phone screen.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme';

import { Surface } from '../layout/Surface';
import type { IconName } from '../text/Icon';
import { TabBarItem } from './TabBarItem';

export interface NavigationItem {
  key: string;
  label: string;
  icon: IconName;
}

export interface NavigationProps {
  items: readonly NavigationItem[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function TabBar({ items, selectedKey, onSelect }: NavigationProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Surface name="page">
      <Surface name="bar" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items.map(({ key, label, icon }) => (
          <TabBarItem
            key={key}
            itemKey={key}
            label={label}
            icon={icon}
            isSelected={key === selectedKey}
            onSelect={onSelect}
          />
        ))}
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
});
