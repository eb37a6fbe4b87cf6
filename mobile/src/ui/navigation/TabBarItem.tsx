// One tab of the tab bar.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface TabBarItemProps {
  itemKey: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: (key: string) => void;
}

export const TabBarItem = memo(function TabBarItem({
  itemKey,
  label,
  icon,
  isSelected,
  onSelect,
}: TabBarItemProps): ReactElement {
  return (
    <FlatPressable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(itemKey)}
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
});

const styles = StyleSheet.create({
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
