// A receipt's footer: close, share as an image, and print.
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { captureView } from '@/device/captureView';
import { printHtml } from '@/device/print/printHtml';
import { shareFile } from '@/device/shareFile';
import { useFormatMoney } from '@/state/books';
import { usePreferences } from '@/state/preferences';
import { Button, closeSheet, IconButton, Row, showToast } from '@/ui';

import { buildReceiptHtml, PAGE_HEIGHT_MM } from './buildReceiptHtml';
import type { Receipt } from './selectReceipt';
import { useReceiptContent } from './useReceiptContent';

interface ReceiptActionsProps {
  receipt: Receipt;
  paperRef: RefObject<View | null>;
}

export function ReceiptActions({ receipt, paperRef }: ReceiptActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { receiptWidthMm: widthMm } = usePreferences();
  const content = useReceiptContent(receipt);

  async function shareImage(): Promise<void> {
    const name = `${content.title.replace(/[^\w -]/g, '-')}.png`;
    const outcome = await shareFile({
      name,
      mimeType: 'image/png',
      bytes: await captureView(paperRef),
    });
    if (outcome === 'downloaded') showToast(t('receipts.downloaded'));
  }

  function printReceipt(): Promise<void> {
    const html = buildReceiptHtml(content, widthMm, formatMoney);
    return printHtml({ html, widthMm, heightMm: PAGE_HEIGHT_MM });
  }

  function reportFailure(action: 'share' | 'print', error: unknown): void {
    console.warn(`Receipt ${action} failed`, error);
    showToast(t(`receipts.failed.${action}`), { status: 'error' });
  }

  return (
    <Row gap="sm">
      <Button flex={1} label={t('receipts.done')} onPress={closeSheet} />
      <IconButton
        icon="printer"
        label={t('receipts.print')}
        onPress={() => printReceipt().catch((error) => reportFailure('print', error))}
      />
      <IconButton
        icon="share-2"
        label={t('receipts.share')}
        onPress={() => shareImage().catch((error) => reportFailure('share', error))}
      />
    </Row>
  );
}
