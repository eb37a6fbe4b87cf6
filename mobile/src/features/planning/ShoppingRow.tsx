// A row of the shopping list: an item, or a supplier with the button that receives their items.
import type { ShoppingLine, SupplierGroup } from '@loafbook/core/planning/shoppingList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPrefilledReceipt } from '@/features/stock/receivePrefill';
import { useFormatMoney } from '@/state/books';
import { Button, ListRow } from '@/ui';

import { formatPurchaseCount, getSupplierName } from './describeShoppingList';

export function ShoppingRow({ row }: { row: SupplierGroup | ShoppingLine }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  if ('item' in row) {
    return (
      <ListRow
        title={row.item.name}
        titleVariant="body"
        value={formatPurchaseCount(row)}
        valueCaption={row.cost === null ? t('planning.shopping.noPrice') : formatMoney(row.cost)}
      />
    );
  }
  const supplier = getSupplierName(row);
  return (
    <ListRow
      icon="truck"
      title={supplier}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('stock.receive.save')}
          aria-label={t('planning.shopping.receiveFrom', { supplier })}
          onPress={() => openPrefilledReceipt(row.lines)}
        />
      }
    />
  );
}
