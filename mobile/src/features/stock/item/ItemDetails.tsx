// An item's units, reorder level, and the costs and prices that the member may see.
import type { Money } from '@loafbook/core/money';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { canSeeCost, isProduct, PRICE_FIELDS, type Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, useMember, usePermission } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

import { describeConversion } from '../describeConversion';

export function ItemDetails({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const isCostVisible = canSeeCost(useMember(), isProduct(item));
  const arePricesVisible = usePermission('sell') && isProduct(item);

  function renderRow(title: string, value: string | undefined): ReactElement {
    const valueCaption = value ? undefined : t('stock.item.notSet');
    return (
      <ListRow
        key={title}
        title={title}
        titleVariant="body"
        value={value}
        valueCaption={valueCaption}
      />
    );
  }

  function renderMoneyRow(title: string, amount: Money | null = null): ReactElement {
    return renderRow(title, amount === null ? undefined : formatMoney(amount));
  }

  const conversion = describeConversion(item);
  return (
    <ListCard aria-label={t('stock.item.details')}>
      {arePricesVisible &&
        PRICE_FIELDS.map((field) => renderMoneyRow(t(`stock.fields.${field}`), item[field]))}
      {conversion ? renderRow(t('stock.fields.purchaseUnit'), conversion) : null}
      {isCostVisible &&
        renderMoneyRow(
          t('stock.fields.cost', { unit: item.purchaseUnit }),
          item.costPerPurchaseUnit
        )}
      {renderRow(
        t('stock.fields.reorderLevel'),
        item.reorderLevel > 0 ? formatExactQuantity(item.reorderLevel, item) : undefined
      )}
    </ListCard>
  );
}
