// The cart's total and checkout buttons on phones. It keeps its size when the cart is empty, so
// the grid above it never moves, and it then links to the last receipt.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatMoney } from '@/state/books';
import { usePricedCart } from '@/state/cart';
import { spacing } from '@/theme';
import { Card, Column, Figure, FlatPressable, Icon, Row, Text, useTheme } from '@/ui';

import { CheckoutButtons } from './CheckoutButtons';
import { LastSaleSummary } from './LastSaleSummary';
import { SaleFailureNotice } from './SaleFailureNotice';
import { useCartCaption } from './useCartCaption';

export function CartBar(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const summarySize = { minHeight: useTheme().sizes.target };
  const { unitCount, amountDue } = usePricedCart();
  const caption = useCartCaption();
  const isEmpty = unitCount === 0;
  const items = t('sales.cart.itemCount', { count: unitCount });
  return (
    <>
      <SaleFailureNotice />
      <Card
        surface={isEmpty ? 'card' : 'yellow'}
        shadow={isEmpty ? 'none' : 'lead'}
        radius="lead"
        padding="sm"
        groupLabel={t('sales.cart.title')}
      >
        <Column justify="center" style={summarySize}>
          {isEmpty ? (
            <LastSaleSummary />
          ) : (
            <FlatPressable
              aria-label={t('sales.cart.open', { items, total: formatMoney(amountDue) })}
              onPress={() => router.navigate('/till/cart')}
            >
              <Row gap="xs" style={[summarySize, styles.row]}>
                <Column gap="none" style={styles.summary}>
                  <Text variant="rowTitle">{items}</Text>
                  {caption ? (
                    <Text variant="caption" numberOfLines={1}>
                      {caption}
                    </Text>
                  ) : null}
                </Column>
                <Icon name="chevron-up" />
                <Column flex={1}>
                  <Figure size="large" align="right">
                    {formatMoney(amountDue)}
                  </Figure>
                </Column>
              </Row>
            </FlatPressable>
          )}
        </Column>
        <CheckoutButtons />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xxs },
  summary: { maxWidth: '50%' },
});
