// The dark navigation rail that replaces the tab bar on wide screens.
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import type { NavigationProps } from './TabBar';

export function SideRail({
  title,
  items,
  selectedKey,
  onSelect,
}: NavigationProps & { title: string }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  // The rail is a single Tab stop, and the arrow keys reach its other tabs.
  const tabStop = items.find(({ key }) => key === selectedKey) ?? items[0];
  return (
    <Surface name="bar" style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}>
      <Text variant="sheetTitle" style={styles.title}>
        {title}
      </Text>
      <ScrollView role="tablist" style={styles.list} contentContainerStyle={styles.listContent}>
        {items.map(({ key, label, icon }) => (
          <FlatPressable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            tabIndex={key === tabStop?.key ? 0 : -1}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Surface
              name={key === selectedKey ? 'yellow' : 'bar'}
              style={[styles.tab, styles.tabContent]}
            >
              <Icon name={icon} color="secondary" />
              <Text variant="bodyBold" color="secondary">
                {label}
              </Text>
            </Surface>
          </FlatPressable>
        ))}
      </ScrollView>
    </Surface>
  );
}

const useStyles = createThemedStyles(({ scale, sizes }) => ({
  title: { flexShrink: 0, paddingTop: spacing.xl, paddingLeft: 2 * spacing.md },
  list: { width: layout.railWidth * scale },
  listContent: { padding: spacing.md },
  tab: { borderRadius: radii.pill },
  tabContent: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
