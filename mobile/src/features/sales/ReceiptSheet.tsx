// The receipt of one sale.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, Notice, Sheet } from '@/ui';

import { ReceiptPaper } from './ReceiptPaper';
import { returnToTill } from './returnToTill';
import { selectReceipt } from './selectReceipt';

export function ReceiptSheet(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const receipt = useBooks(selectReceipt, saleId);
  return (
    <Sheet
      title={t('sales.receipt.title')}
      footer={<Button label={t('sales.receipt.nextSale')} onPress={returnToTill} />}
    >
      {receipt ? (
        <ReceiptPaper receipt={receipt} />
      ) : (
        <Notice status="warning" message={t('sales.receipt.missing')} />
      )}
    </Sheet>
  );
}
