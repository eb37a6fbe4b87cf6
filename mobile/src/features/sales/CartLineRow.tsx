// One line of the cart: its amount, a stepper, and anything that would stop it from selling.
import { formatDecimal } from '@loafbook/core/decimal';
import { convertUnitsToQuantity } from '@loafbook/core/quantity';
import { calculateLineAmount } from '@loafbook/core/sales/amounts';
import type { PricedCartLine } from '@loafbook/core/sales/cart';
import { getOutletStock } from '@loafbook/core/stock/levels';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { setCartUnits } from '@/state/cart';
import { describeReason } from '@/state/records';
import { Column, createThemedStyles, Figure, Row, StatusBadge, Stepper, Text } from '@/ui';

/** With less width than this for the name and amount, the stepper wraps beneath them. */
const MIN_DETAILS_WIDTH = 112;

export const CartLineRow = memo(function CartLineRow({
  outletId,
  ...line
}: PricedCartLine & { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const stock = useBooks(getOutletStock, line.itemId, outletId);
  return (
    <Row wrap justify="flex-end" gap="xs">
      <Column gap="none" style={styles.details}>
        <Text variant="rowTitle">{line.name}</Text>
        {line.refusal && line.units > 0 ? (
          <Text variant="captionBold" color="red">
            {describeReason(line.refusal)}
          </Text>
        ) : (
          <Figure>{formatMoney(calculateLineAmount(line))}</Figure>
        )}
        {convertUnitsToQuantity(line.units) > stock && (
          <StatusBadge
            status="warning"
            label={t('sales.tile.stock', { stock: formatDecimal(stock, 3) })}
          />
        )}
      </Column>
      <Stepper
        label={line.name}
        value={line.units}
        onChange={(units) => setCartUnits(line.itemId, units)}
      />
    </Row>
  );
});

const useStyles = createThemedStyles(({ scale }) => ({
  details: { flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH * scale },
}));
