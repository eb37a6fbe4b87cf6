// The product grid under its search field, which on wide screens also takes a sale by keyboard.
import type { Till } from '@loafbook/core/sales/till';
import { findBestMatch, parseTillQuery } from '@loafbook/core/sales/tillQuery';
import type { Item } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { useSearch } from '@/hooks/useSearch';
import { useTypeToFocus } from '@/hooks/useTypeToFocus';
import { hasUnits, useCart } from '@/state/cart';
import { layout, spacing } from '@/theme';
import { SearchField, Text } from '@/ui';

import { addProduct } from './addProduct';
import { ProductGrid } from './ProductGrid';
import { useTillProducts } from './useTillProducts';

interface ProductBrowserProps {
  till: Till;
  /** Null collapses the search field on phones. */
  query: string | null;
  onChangeQuery: (query: string) => void;
}

function getProductName(product: Item): string {
  return product.name;
}

export function ProductBrowser({ till, query, onChangeQuery }: ProductBrowserProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canPay = useCart((cart) => isWide && hasUnits(cart));
  const products = useTillProducts(till);
  const { units, searchText } = parseTillQuery(query ?? '', products);
  const matches = useSearch(products, getProductName, searchText);
  const bestMatch = findBestMatch(matches, searchText);
  const searchRef = useRef<TextInput>(null);
  useTypeToFocus(searchRef);

  function handleEnter(): void {
    if (bestMatch) {
      addProduct(bestMatch, units);
      onChangeQuery('');
    } else if (!query && canPay) {
      router.navigate('/till/pay?focus=cash');
    }
  }

  return (
    <>
      {(isWide || query !== null) && (
        <View style={styles.search}>
          <SearchField
            ref={searchRef}
            label={t('sales.till.search')}
            value={query ?? ''}
            onChangeText={onChangeQuery}
            autoFocus={!isWide}
            blurOnSubmit={!isWide}
            onSubmitEditing={isWide ? handleEnter : undefined}
          />
          {isWide && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {bestMatch
                ? t('sales.till.keys.add', { units, name: bestMatch.name })
                : t(canPay ? 'sales.till.keys.pay' : 'sales.till.keys.start')}
            </Text>
          )}
        </View>
      )}
      <ProductGrid products={matches} query={searchText} till={till} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.xxs, paddingHorizontal: layout.gutter, paddingBottom: spacing.xs },
});
