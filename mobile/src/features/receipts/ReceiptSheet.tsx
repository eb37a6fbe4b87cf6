// The receipt of one sale or return, with links between a sale and its returns.
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaleRow } from '@/features/salesHistory/SaleRow';
import { usePermission } from '@/state/books';
import { RECEIPT_WIDTHS_MM, setPreferences, usePreferences } from '@/state/preferences';
import { layout, spacing } from '@/theme';
import { Button, ListCard, SectionHeading, Segments, Sheet, Surface } from '@/ui';

import { MissingSaleSheet } from './MissingSaleSheet';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptPaper } from './ReceiptPaper';
import { useSale } from './useSale';

export function ReceiptSheet(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { receipt, returns, returnableProducts, changeablePayments, status, retryLookup } =
    useSale(saleId);
  const canSupervise = usePermission('supervise');
  const { receiptWidthMm } = usePreferences();
  const paperRef = useRef<View>(null);
  const title = t('receipts.title');
  if (!receipt) return <MissingSaleSheet title={title} status={status} retryLookup={retryLookup} />;

  const { originalSaleId } = receipt.sale;
  return (
    <Sheet title={title} footer={<ReceiptActions receipt={receipt} paperRef={paperRef} />}>
      <View ref={paperRef} collapsable={false} style={styles.image}>
        <Surface name="page" style={styles.margin}>
          <ReceiptPaper receipt={receipt} />
        </Surface>
      </View>
      {returnableProducts.length > 0 && (
        <Button
          variant="secondary"
          icon="corner-up-left"
          label={t('returns.title')}
          onPress={() => router.push(`/sales/${saleId}/return`)}
        />
      )}
      {canSupervise && changeablePayments.length > 0 && (
        <Button
          variant="secondary"
          icon="edit-2"
          label={t('receipts.changeMethod.open')}
          onPress={() => router.push(`/sales/${saleId}/method`)}
        />
      )}
      {originalSaleId !== null && (
        <Button
          variant="secondary"
          label={t('receipts.openOriginal')}
          onPress={() => router.replace(`/sales/${originalSaleId}`)}
        />
      )}
      {returns.length > 0 && (
        <>
          <SectionHeading>{t('receipts.returns')}</SectionHeading>
          <ListCard>
            {returns.map((entry) => (
              <SaleRow
                key={entry.row.id}
                entry={entry}
                onPress={() => router.replace(`/sales/${entry.row.id}`)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeading>{t('receipts.paper')}</SectionHeading>
      <Segments
        label={t('receipts.paper')}
        options={RECEIPT_WIDTHS_MM.map((value) => ({
          value,
          label: t('receipts.paperWidth', { width: value }),
        }))}
        value={receiptWidthMm}
        onChange={(value) => setPreferences({ receiptWidthMm: value })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', maxWidth: layout.confirmMaxWidth, alignSelf: 'center' },
  margin: { padding: spacing.xs },
});
