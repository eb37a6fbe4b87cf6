// The wording and order of a receipt, shared by the screen, the image and the print.
import { formatDecimal } from '@loafbook/core/decimal';
import { toMoney, type Money } from '@loafbook/core/money';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { calculateLineAmount } from '@loafbook/core/sales/amounts';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBakery, useFormatMoney } from '@/state/books';

import type { Receipt } from './selectReceipt';

export interface ReceiptRow {
  heading?: string;
  label: string;
  amount: Money;
  size?: 'medium' | 'large';
  note?: string | null;
}

export interface ReceiptContent {
  bakeryName: string;
  bakeryDetails: string[];
  title: string;
  saleDetails: string[];
  sections: ReceiptRow[][];
  closing: string;
}

export function useReceiptContent(receipt: Receipt): ReceiptContent {
  const { t } = useTranslation();
  const bakery = useBakery();
  const formatMoney = useFormatMoney();
  const { formatFullInstant } = useDateFormat();
  const { sale, outletName, sellerName, customerName, lines, payments, cashTendered, change } =
    receipt;
  const { discount, depositUsed, balanceAfter } = sale;
  const kind = sale.mode === 'return' ? 'return' : 'sale';
  const removeSign = (amount: Money): Money => toMoney(Math.abs(amount));

  const lineRows: ReceiptRow[] = lines.map(({ name, qty, unitPrice, amount }) => ({
    heading: name,
    label: t('receipts.unitsAtPrice', {
      units: formatDecimal(Math.abs(qty), 3),
      price: formatMoney(unitPrice),
    }),
    // A sold line's `amount` is net of the discount, which has a row of its own.
    amount:
      kind === 'return'
        ? removeSign(amount)
        : calculateLineAmount({ units: convertQuantityToUnits(qty), unitPrice }),
  }));
  if (sale.mode === 'keptDeposit') {
    lineRows.push({ label: t('orders.depositKept'), amount: sale.total });
  }

  const totalRows: ReceiptRow[] = [];
  if (discount) {
    totalRows.push(
      { label: t('receipts.subtotal'), amount: toMoney(sale.total + discount.amount) },
      { label: t('receipts.discount'), amount: toMoney(-discount.amount), note: discount.reason }
    );
  }
  totalRows.push(
    { label: t(`receipts.${kind}.total`), amount: removeSign(sale.total), size: 'large' },
    ...(depositUsed > 0 ? [{ label: t('orders.depositPaid'), amount: depositUsed }] : []),
    ...payments.map(({ method, amount, reference }) => ({
      label: method === 'credit' ? t(`receipts.${kind}.credit`) : t(`sales.methods.${method}`),
      amount: removeSign(amount),
      note: reference && t('receipts.reference', { reference }),
    }))
  );

  const closingRows: ReceiptRow[] = [];
  if (cashTendered !== null) {
    closingRows.push(
      { label: t('sales.cashTendered'), amount: cashTendered },
      { label: t('receipts.change'), amount: change, size: 'medium' }
    );
  }
  if (balanceAfter !== null) {
    closingRows.push({
      label: t('receipts.balance'),
      amount: balanceAfter,
      size: 'medium',
      note: t(`receipts.${kind}.balanceNote`),
    });
  }

  return {
    bakeryName: bakery.name,
    bakeryDetails: [joinDetails(bakery.address, bakery.phone), outletName].filter(Boolean),
    title: t(`receipts.${kind}.number`, { number: sale.receiptNumber ?? '' }).trim(),
    saleDetails: [
      formatFullInstant(sale.createdAt),
      t('receipts.seller', { name: sellerName }),
      customerName && t('receipts.customer', { name: customerName }),
    ].filter(Boolean),
    sections: [lineRows, totalRows, closingRows].filter((rows) => rows.length > 0),
    closing: t('receipts.thanks'),
  };
}
