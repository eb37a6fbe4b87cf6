// The cart beside the grid on wide screens. Between sales it shows the last receipt.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useBooks, useFormatMoney } from '@/state/books';
import { useCart, usePricedCart } from '@/state/cart';
import { spacing } from '@/theme';
import { Column, KEYBOARD_SCROLL_PROPS, LeadCard, Row, Text, useTheme } from '@/ui';

import { CartLines } from './CartLines';
import { CheckoutButtons } from './CheckoutButtons';
import { ClearCartButton } from './ClearCartButton';
import { LastSaleSummary } from './LastSaleSummary';
import { ReceiptPaper } from '../receipts/ReceiptPaper';
import { ParkSaleButton } from './ParkSaleButton';
import { SaleFailureNotice } from './SaleFailureNotice';
import { selectReceipt } from '../receipts/selectReceipt';

export function CartPanel(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const formatMoney = useFormatMoney();
  const { lines, depositUsed, amountDue } = usePricedCart();
  const lastSaleId = useCart((cart) => cart.lastSaleId);
  const lastReceipt = useBooks(selectReceipt, lastSaleId);
  const hasLines = lines.length > 0;
  return (
    <>
      <Row justify="space-between" style={{ minHeight: sizes.target }}>
        <Text role="heading" aria-level={2} variant="sheetTitle">
          {t(lastReceipt && !hasLines ? 'sales.lastSale.title' : 'sales.cart.title')}
        </Text>
        {hasLines && (
          <Row gap="xs">
            <ParkSaleButton />
            <ClearCartButton />
          </Row>
        )}
      </Row>
      <ScrollView contentContainerStyle={{ paddingRight: spacing.xxs }} {...KEYBOARD_SCROLL_PROPS}>
        {hasLines ? (
          <CartLines />
        ) : (
          <Column>
            <LastSaleSummary />
            {lastReceipt && <ReceiptPaper receipt={lastReceipt} />}
          </Column>
        )}
      </ScrollView>
      <SaleFailureNotice />
      <LeadCard
        color="yellow"
        overline={t(depositUsed > 0 ? 'orders.amountDue' : 'sales.total')}
        figure={formatMoney(amountDue)}
      >
        <CheckoutButtons />
      </LeadCard>
    </>
  );
}
