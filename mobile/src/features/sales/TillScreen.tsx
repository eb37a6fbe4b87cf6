// The till: the product grid, with the cart beneath it on phones and beside it when wide.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/features/shared/names';
import { useIsWide } from '@/hooks/useIsWide';
import { useMember } from '@/state/books';
import { useOutlets, useWorkingOutlet } from '@/state/outlets';
import { layout, spacing } from '@/theme';
import { IconButton, Screen, SearchField } from '@/ui';

import { CartBar } from './CartBar';
import { CartPanel } from './CartPanel';
import { NoProducts } from './NoProducts';
import { ProductGrid } from './ProductGrid';
import { TillOutletPicker } from './TillOutletPicker';
import { useTillProducts } from './useTillProducts';

export function TillScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const member = useMember();
  const outlet = useWorkingOutlet();
  const canChangeOutlet = useOutlets().length > 1;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const products = useTillProducts();
  // Null while the search field is collapsed, which happens only on phones.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const header = { title: t('sales.till.title'), overline: joinDetails(outlet?.name, member.name) };

  if (!outlet || products.length === 0) {
    return (
      <Screen {...header}>
        <NoProducts />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      isFullWidth
      isScrollable={false}
      titleAction={
        canChangeOutlet
          ? { label: t('sales.till.changeOutlet'), onPress: () => setIsPickerVisible(true) }
          : undefined
      }
      actions={
        !isWide && (
          <IconButton
            icon={isSearching ? 'x' : 'search'}
            label={t(isSearching ? 'sales.till.closeSearch' : 'sales.till.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )
      }
      footer={!isWide && <CartBar />}
      aside={<CartPanel />}
    >
      {(isWide || isSearching) && (
        <View style={styles.search}>
          <SearchField
            label={t('sales.till.search')}
            value={query ?? ''}
            onChangeText={setQuery}
            autoFocus={!isWide}
          />
        </View>
      )}
      <ProductGrid products={products} query={query ?? ''} outletId={outlet.id} />
      {isPickerVisible && <TillOutletPicker onClose={() => setIsPickerVisible(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xs },
});
