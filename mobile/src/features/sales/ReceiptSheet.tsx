// The receipt of one sale, from the device or else from the server.
import type { Books } from '@loafbook/core/books/books';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { includeEntries } from '@loafbook/core/history/referencedEntries';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryNotice } from '@/features/shared/history/MissingEntryNotice';
import { useBooks } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import { Button, Sheet } from '@/ui';

import { ReceiptPaper } from './ReceiptPaper';
import { returnToTill } from './returnToTill';
import { selectReceipt, type Receipt } from './selectReceipt';

function selectEntryReceipt(books: Books, entry: HistoryEntry<'sale'> | undefined): Receipt | null {
  return entry ? selectReceipt(includeEntries(books, { sale: [entry] }), entry.row.id) : null;
}

export function ReceiptSheet(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { entry, ...lookup } = useHistoryEntry('sale', saleId);
  const receipt = useBooks(selectEntryReceipt, entry);
  return (
    <Sheet
      title={t('sales.receipt.title')}
      footer={<Button label={t('sales.receipt.nextSale')} onPress={returnToTill} />}
    >
      {receipt ? (
        <ReceiptPaper receipt={receipt} />
      ) : (
        <MissingEntryNotice {...lookup} notFoundMessage={t('sales.receipt.missing')} />
      )}
    </Sheet>
  );
}
