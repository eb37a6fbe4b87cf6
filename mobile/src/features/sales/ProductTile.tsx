// One product in the grid. It subscribes to its own stock and units, so a tap renders no other tile.
import { formatDecimal } from '@loafbook/core/decimal';
import { getCartPrice } from '@loafbook/core/sales/cart';
import type { Till } from '@loafbook/core/sales/till';
import type { Item } from '@loafbook/core/stock/tables';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectItemDrawing } from '@/features/shared/itemDrawing';
import { PhotoImage } from '@/features/shared/PhotoImage';
import { useBooks, useFormatMoney } from '@/state/books';
import { useCart, useCartUnits } from '@/state/cart';
import { usePhoto } from '@/state/photos';
import { borderWidths, radii, spacing, type SurfaceName } from '@/theme';
import {
  CountBadge,
  createThemedStyles,
  Drawing,
  type DrawingName,
  Figure,
  RaisedPressable,
  Surface,
  Text,
} from '@/ui';

import { addProduct, getUnavailableKey } from './addProduct';
import { selectTillStock } from './tillStock';

const DRAWING_TINTS: Partial<Record<DrawingName, SurfaceName>> = {
  bun: 'orangeTint',
  box: 'orangeTint',
  slicedBread: 'tealTint',
  cake: 'tealTint',
  sausageRoll: 'redTint',
  pie: 'plumTint',
  bottle: 'plumTint',
};

interface ProductTileProps {
  product: Item;
  till: Till;
  drawingSize: number;
}

export const ProductTile = memo(function ProductTile({
  product,
  till,
  drawingSize,
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const units = useCartUnits(product.id);
  const stock = useBooks(selectTillStock, till, product.id);
  const photo = usePhoto(product.photoUrl);

  const { name } = product;
  const drawing = selectItemDrawing(product);
  const mode = useCart((cart) => cart.mode);
  const collection = useCart((cart) => cart.collection);
  const price = useBooks(getCartPrice, product, mode, collection);
  const unavailableKey = getUnavailableKey(product);
  const priceText = price === null ? t(`${unavailableKey}.label`) : formatMoney(price);
  const stockText = t('sales.tile.stock', { stock: formatDecimal(stock, 3) });
  const labelKey = units > 0 ? 'sales.tile.labelInCart' : 'sales.tile.label';

  return (
    <RaisedPressable
      aria-label={t(labelKey, { name, price: priceText, stock: stockText, units })}
      radius="tile"
      shadow={price === null ? 'none' : 'card'}
      style={styles.tile}
      contentStyle={units > 0 && styles.inCart}
      onPress={() => addProduct(product, 1)}
    >
      <Surface
        name={price === null ? 'well' : (DRAWING_TINTS[drawing] ?? 'yellowTint')}
        style={styles.picture}
      >
        <Drawing name={drawing} size={drawingSize} />
        {photo && <PhotoImage jpegBase64={photo} style={StyleSheet.absoluteFill} />}
        {units > 0 && <CountBadge count={units} variant="quantity" style={styles.badge} />}
      </Surface>
      <View style={styles.details}>
        <Text variant="captionBold" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        <Figure color={price === null ? 'secondary' : 'primary'}>{priceText}</Figure>
        <Text
          variant={stock < 0 ? 'captionBold' : 'caption'}
          color={stock < 0 ? 'red' : 'secondary'}
        >
          {stockText}
        </Text>
      </View>
    </RaisedPressable>
  );
});

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tile: { flexGrow: 1 },
  // The count badge alone is too faint on dark tints.
  inCart: { borderColor: isDark ? colors.yellow : colors.outline },
  picture: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.xxs,
    borderTopLeftRadius: radii.tile - borderWidths.strong,
    borderTopRightRadius: radii.tile - borderWidths.strong,
    borderBottomWidth: borderWidths.strong,
    borderColor: colors.outline,
  },
  badge: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  details: { flexGrow: 1, padding: spacing.xs, paddingTop: spacing.xxs },
  name: { flexGrow: 1 },
}));
