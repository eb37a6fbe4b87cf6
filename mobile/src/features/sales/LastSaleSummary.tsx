// Confirms the sale that was just made, with its change and a link to its receipt.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { useCart } from '@/state/cart';
import { Chip, Column, Figure, Icon, Row, Text } from '@/ui';

import { selectReceipt } from '../receipts/selectReceipt';

export function LastSaleSummary(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const lastSaleId = useCart((cart) => cart.lastSaleId);
  const receipt = useBooks(selectReceipt, lastSaleId);
  if (!receipt) {
    return (
      <Text color="secondary" align="center">
        {t('sales.cart.hint')}
      </Text>
    );
  }

  const { sale, change } = receipt;
  return (
    <Row gap="xs">
      <Icon name="check-circle" size="large" color="teal" />
      <Column role="status" aria-live="polite" flex={1} gap="none">
        <Figure>{t('sales.lastSale.sold', { total: formatMoney(sale.total) })}</Figure>
        {change > 0 && (
          <Figure color="orange">
            {t('sales.lastSale.change', { change: formatMoney(change) })}
          </Figure>
        )}
      </Column>
      <Chip
        icon="file-text"
        label={t('receipts.title')}
        onPress={() => router.navigate(`/sales/${sale.id}`)}
      />
    </Row>
  );
}
