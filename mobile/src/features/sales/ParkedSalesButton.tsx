// Counts the parked sales, and opens a list to resume one.
import type { Books } from '@loafbook/core/books/books';
import { formatTime } from '@loafbook/core/calendar';
import { formatMoney } from '@loafbook/core/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, joinDetails } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { selectBakery, useBooks } from '@/state/books';
import { type Cart, priceDraft, resumeSale, useCart } from '@/state/cart';
import { IconButton, Picker, type PickerOption } from '@/ui';

function selectOptions(books: Books, parkedSales: Cart['parkedSales']): PickerOption[] {
  const { currency, timeZone } = selectBakery(books);
  return parkedSales.map(({ draft, parkedAt }) => {
    const { lines, total } = priceDraft(books, draft);
    const customerName = draft.customerId && getRowName(books, 'customer', draft.customerId);
    return {
      value: draft.saleId,
      label: joinDetails(
        customerName,
        formatMoney(total, currency),
        formatTime(parkedAt, timeZone)
      ),
      description: joinDetails(
        ...lines
          .filter(({ units }) => units > 0)
          .map(({ units, name }) => i18next.t('sales.parked.line', { units, name }))
      ),
    };
  });
}

export function ParkedSalesButton(): ReactElement | null {
  const { t } = useTranslation();
  const parkedSales = useCart((cart) => cart.parkedSales);
  const options = useBooks(selectOptions, parkedSales);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function resumeById(saleId: string): void {
    const parkedSale = parkedSales.find(({ draft }) => draft.saleId === saleId);
    if (parkedSale) resumeSale(parkedSale.draft);
  }

  if (parkedSales.length === 0) return null;
  return (
    <>
      <IconButton
        icon="pause"
        label={t('sales.parked.title')}
        badgeCount={parkedSales.length}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <Picker
          title={t('sales.parked.title')}
          options={options}
          onChange={resumeById}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
