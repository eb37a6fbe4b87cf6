// The products that sold the most units today.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import type { SalesReport } from '@loafbook/core/finance/salesReport';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { ListCard, ListRow, SectionHeading } from '@/ui';

import { ItemPicture } from '../shared/ItemPicture';

const MAX_ROW_COUNT = 3;

type ProductSales = SalesReport['products'][number];

function selectBestSellers(
  books: Books,
  products: ProductSales[]
): (ProductSales & { item: Item })[] {
  return products.slice(0, MAX_ROW_COUNT).flatMap((product) => {
    const item = books.getRow('item', product.itemId);
    return item ? [{ ...product, item }] : [];
  });
}

export function BestSellerList({ products }: { products: ProductSales[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const bestSellers = useBooks(selectBestSellers, products);
  return (
    <>
      <SectionHeading>{t('dashboard.bestSellers')}</SectionHeading>
      <ListCard>
        {bestSellers.map(({ item, units, revenue }) => (
          <ListRow
            key={item.id}
            leading={<ItemPicture item={item} size={44} />}
            title={item.name}
            subtitle={t('dashboard.unitsSold', { units: formatDecimal(units) })}
            value={formatMoney(revenue)}
          />
        ))}
      </ListCard>
    </>
  );
}
