// A sale or return in a list.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { omitVoidedPayments } from '@loafbook/core/sales/paymentCorrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { i18next } from '@/i18n';
import { selectMember, useBooks, useFormatMoney } from '@/state/books';
import { ListRow } from '@/ui';

const MAX_NAMED_LINES = 2;

interface SaleRowProps {
  entry: HistoryEntry<'sale'>;
  onPress: () => void;
}

function selectSummary(
  books: Books,
  { row, children }: HistoryEntry<'sale'>
): { products: string; customerName: string | null; outletName: string | null } {
  const lines = sortBy(children.saleLine ?? [], (line) => line.ordinal);
  const parts: string[] = lines.slice(0, MAX_NAMED_LINES).map(({ itemId, qty }) =>
    i18next.t('salesHistory.line', {
      units: Math.abs(convertQuantityToUnits(qty)),
      name: getRowName(books, 'item', itemId),
    })
  );
  if (lines.length > MAX_NAMED_LINES)
    parts.push(i18next.t('salesHistory.moreLines', { lineCount: lines.length - MAX_NAMED_LINES }));
  // A cashier also holds a customer's sales from other outlets, which are not in their drawer.
  const isOwnOutlet =
    books.listRows('outlet').length === 1 || row.outletId === selectMember(books).outletId;
  return {
    outletName: isOwnOutlet ? null : getRowName(books, 'outlet', row.outletId),
    products: parts.join(', '),
    customerName: row.customerId && getRowName(books, 'customer', row.customerId),
  };
}

export function SaleRow({ entry, onPress }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const { products, customerName, outletName } = useBooks(selectSummary, entry);
  const { row: sale, children } = entry;
  const isReturn = sale.mode === 'return';

  function getCaption(): string | undefined {
    if (isReturn) return t('salesHistory.return');
    const [payment, ...otherPayments] = omitVoidedPayments(children.payment ?? []);
    if (sale.depositUsed > 0) return t(payment ? 'salesHistory.split' : 'orders.deposit.amount');
    if (otherPayments.length > 0) return t('salesHistory.split');
    return payment && t(`sales.methods.${payment.method}`);
  }

  return (
    <ListRow
      title={sale.mode === 'keptDeposit' ? t('orders.depositKept') : products}
      subtitle={joinDetails(
        sale.receiptNumber,
        formatInstant(sale.createdAt),
        customerName,
        outletName
      )}
      value={formatMoney(sale.total)}
      valueColor={isReturn ? 'plum' : undefined}
      valueCaption={getCaption()}
      onPress={onPress}
    />
  );
}
