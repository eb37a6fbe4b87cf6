// A virtualised list drawn as one card of ruled rows.
// It is the body of a Screen or Sheet with `isScrollable={false}`.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useBodyPadding } from '../layout/Body';
import { Column } from '../layout/Column';
import { KEYBOARD_SCROLL_PROPS } from '../layout/keyboardScrollProps';
import { ListCell } from './ListCell';
import { useDrawDistance } from './useDrawDistance';
import { useListRole } from './useListRole';
import { VirtualRow } from './VirtualRow';

const INITIAL_BATCH_SIZE = 12;

interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** When it is memoised, a row renders again only if its item changes. */
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows, above the card. */
  header?: ReactNode;
  /** Replaces the card when `items` is empty. */
  empty?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** Makes the list a listbox with this name. `renderRow` must then return an option. */
  listboxLabel?: string;
}

export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
  listboxLabel,
}: VirtualListProps<Item>): ReactElement {
  const drawDistanceProps = useDrawDistance();
  const padding = useBodyPadding();
  const firstRowRef = useListRole(listboxLabel);
  return (
    <FlashList
      {...drawDistanceProps}
      data={items}
      // The default mounts the visible rows two at a time, with a layout after each pair.
      overrideProps={{ initialDrawBatchSize: INITIAL_BATCH_SIZE }}
      keyExtractor={getKey}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <VirtualRow
          ref={index === 0 ? firstRowRef : undefined}
          role={listboxLabel ? undefined : 'listitem'}
          item={item}
          renderRow={renderRow}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<Column>{empty}</Column>}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      onEndReached={onEndReached}
      contentContainerStyle={padding}
      {...KEYBOARD_SCROLL_PROPS}
      // Anchoring would scroll the header away whenever a filter change inserts rows at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
