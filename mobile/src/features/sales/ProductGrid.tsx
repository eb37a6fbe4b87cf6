// A virtualised grid of the products that match the search, with as many columns as fit.
import type { Till } from '@loafbook/core/sales/till';
import type { Item } from '@loafbook/core/stock/tables';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { layout, spacing } from '@/theme';
import { Notice, useDrawDistance, useTheme, VIRTUAL_ITEM_PROPS } from '@/ui';

import { ProductTile } from './ProductTile';

const CELL_PADDING = spacing.sm / 2;
const GRID_PADDING = layout.gutter - CELL_PADDING;
const MIN_COLUMN_COUNT = 2;
const PHONE_SIZES = { minCellWidth: 106, drawingSize: 76 };
const WIDE_SIZES = { minCellWidth: 156, drawingSize: 116 };

interface ProductGridProps {
  products: readonly Item[];
  query: string;
  till: Till;
}

export const ProductGrid = memo(function ProductGrid({
  products,
  query,
  till,
}: ProductGridProps): ReactElement {
  const { t } = useTranslation();
  const { minCellWidth, drawingSize } = useIsWide() ? WIDE_SIZES : PHONE_SIZES;
  const textScale = useTheme().scale * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);
  const fittingColumnCount = Math.floor((width - 2 * GRID_PADDING) / (minCellWidth * textScale));

  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab measures zero, which must not unmount the list.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {width > 0 && (
        <FlashList
          {...drawDistanceProps}
          ref={listRef}
          data={products}
          numColumns={Math.max(MIN_COLUMN_COUNT, fittingColumnCount)}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => (
            <View {...VIRTUAL_ITEM_PROPS} style={styles.cell}>
              <ProductTile product={item} till={till} drawingSize={drawingSize} />
            </View>
          )}
          ListEmptyComponent={
            <View style={styles.cell}>
              <Notice message={t('common.picker.noMatches', { query })} />
            </View>
          }
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
