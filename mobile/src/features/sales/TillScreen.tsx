// The till: its modes and product grid, with the cart beneath on phones and beside when wide.
import type { Books } from '@loafbook/core/books/books';
import { SELLING_MODES, type SellingMode } from '@loafbook/core/sales/products';
import type { Till } from '@loafbook/core/sales/till';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IncomingDeliveryNotice } from '@/features/distribution/deliveries/IncomingDeliveryNotice';
import { ReturnMode } from '@/features/returns/ReturnMode';
import { getRowName, joinDetails } from '@/features/shared/names';
import { useIsWide } from '@/hooks/useIsWide';
import { useBooks, useMember, usePermission } from '@/state/books';
import { updateCart, useCart } from '@/state/cart';
import { useOutlets } from '@/state/outlets';
import { layout, spacing } from '@/theme';
import { IconButton, Screen, Segments } from '@/ui';

import { CartBar } from './CartBar';
import { CartPanel } from './CartPanel';
import { NoLoad } from './NoLoad';
import { NoProducts } from './NoProducts';
import { ParkedSalesButton } from './ParkedSalesButton';
import { ProductBrowser } from './ProductBrowser';
import { TillOutletPicker } from './TillOutletPicker';
import { selectTillProducts } from './tillStock';
import { useTill } from './useTill';

const TILL_MODES = [...SELLING_MODES, 'return'] as const;

function selectHasProducts(books: Books, till: Till | null): boolean {
  return till !== null && selectTillProducts(books, till).length > 0;
}

function selectOutletName(books: Books, till: Till | null): string | null {
  return till && getRowName(books, 'outlet', till.outletId);
}

export function TillScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const member = useMember();
  const till = useTill();
  const outlets = useOutlets('counter');
  const canSellAtCounter = usePermission('sellAtCounter');
  const hasProducts = useBooks(selectHasProducts, till);
  const sellingMode = useCart((cart) => cart.mode);
  const [isSelling, setIsSelling] = useState(true);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const outletName = useBooks(selectOutletName, till);
  const header = { title: t('sales.till.title'), overline: joinDetails(outletName, member.name) };

  function selectMode(mode: SellingMode | 'return'): void {
    setIsSelling(mode !== 'return');
    if (mode !== 'return') updateCart({ mode });
  }

  if (!till || !hasProducts) {
    return <Screen {...header}>{canSellAtCounter ? <NoProducts /> : <NoLoad />}</Screen>;
  }
  return (
    <Screen
      {...header}
      isFullWidth
      isScrollable={false}
      titleAction={
        !till.tripId && outlets.length > 1
          ? { label: t('sales.till.changeOutlet'), onPress: () => setIsPickerVisible(true) }
          : undefined
      }
      actions={
        isSelling && (
          <>
            <ParkedSalesButton />
            {!isWide && (
              <IconButton
                icon={isSearching ? 'x' : 'search'}
                label={t(isSearching ? 'sales.till.closeSearch' : 'sales.till.search')}
                onPress={() => setQuery(isSearching ? null : '')}
              />
            )}
          </>
        )
      }
      footer={isSelling && !isWide && <CartBar />}
      aside={isSelling && <CartPanel />}
    >
      <IncomingDeliveryNotice style={styles.modes} />
      <View style={styles.modes}>
        <Segments
          label={t('sales.till.mode')}
          options={TILL_MODES.map((mode) => ({
            value: mode,
            label: t(`sales.till.modes.${mode}`),
            color: mode === 'return' ? 'plum' : 'orange',
          }))}
          value={isSelling ? sellingMode : 'return'}
          onChange={selectMode}
        />
      </View>
      {isSelling ? (
        <ProductBrowser key={till.outletId} till={till} query={query} onChangeQuery={setQuery} />
      ) : (
        <ReturnMode onLeave={() => setIsSelling(true)} />
      )}
      {isPickerVisible && <TillOutletPicker onClose={() => setIsPickerVisible(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {
    maxWidth: layout.confirmMaxWidth + 2 * layout.gutter,
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.xs,
  },
});
