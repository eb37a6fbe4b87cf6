// A virtualised list drawn as one card of ruled rows. Each row draws its part of the outline.
// It is the body of a Screen or Sheet with `isScrollable={false}`.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { borderWidths, layout, radii, spacing } from '@/theme';

import { useBodyPadding } from '../layout/Body';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { Surface } from '../layout/Surface';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { ListCell } from './ListCell';

interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows, above the card. */
  header?: ReactNode;
  /** Replaces the card when `items` is empty. */
  empty?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const styles = useStyles();
  const padding = useBodyPadding();
  return (
    <FlashList
      data={items}
      drawDistance={layout.listDrawDistance}
      keyExtractor={getKey}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <Surface
          name="card"
          role="listitem"
          style={selectStyles(styles, 'row', {
            first: index === 0,
            last: index === items.length - 1,
          })}
        >
          {renderRow(item)}
          {index < items.length - 1 && <Divider />}
        </Surface>
      )}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<Column>{empty}</Column>}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      onEndReached={onEndReached}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      // Anchoring would scroll the header away whenever a filter change inserts rows at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  row: {
    // FlashList positions rows to within 1 px, so rows overlap to keep the outline unbroken.
    paddingBottom: borderWidths.strong,
    marginBottom: -borderWidths.strong,
    paddingHorizontal: spacing.md,
    borderColor: colors.outline,
    borderLeftWidth: borderWidths.strong,
    borderRightWidth: borderWidths.strong,
  },
  first: {
    paddingTop: spacing.xxs,
    borderTopWidth: borderWidths.strong,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: borderWidths.strong,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
