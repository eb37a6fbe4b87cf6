// A return from its original sale, at the prices that were paid.
import { sumMoney } from '@loafbook/core/money';
import { calculateRefund } from '@loafbook/core/sales/returnable';
import {
  buildReturnLines,
  EMPTY_RETURN_COUNT,
  suggestRefund,
  sumReturnCount,
  type ReturnCount,
} from '@loafbook/core/sales/returnDraft';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingSaleSheet } from '@/features/receipts/MissingSaleSheet';
import { useSale } from '@/features/receipts/useSale';
import { joinDetails } from '@/features/shared/names';
import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useFormatMoney } from '@/state/books';
import { Button, Text } from '@/ui';

import { RefundSheet } from './RefundSheet';
import { ReturnCountCard } from './ReturnCountCard';

export function SaleReturnSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { receipt, returnableProducts: products, history, status, retryLookup } = useSale(saleId);
  const [counts, setCounts] = useState<Record<string, ReturnCount>>({});
  const isDirty = Object.values(counts).some((count) => sumReturnCount(count) > 0);
  const title = t('returns.title');
  if (!receipt || status !== 'complete')
    return <MissingSaleSheet title={title} status={status} retryLookup={retryLookup} />;
  // Saving a whole return empties `products` before the sheet gives way to the receipt.
  if (products.length === 0 && !isDirty)
    return <UnavailableSheet title={title} message={t('returns.nothingLeft')} />;

  const getCount = (itemId: string): ReturnCount => counts[itemId] ?? EMPTY_RETURN_COUNT;
  const lines = products.flatMap(({ itemId }) => buildReturnLines(itemId, getCount(itemId)));

  function selectAllUnits(): void {
    const entries = products.map(({ itemId, soldUnits, returnedUnits }) => {
      const { stale } = getCount(itemId);
      return [itemId, { good: Math.max(0, soldUnits - returnedUnits - stale), stale }];
    });
    setCounts(Object.fromEntries(entries));
  }

  return (
    <RefundSheet
      title={title}
      overline={joinDetails(receipt.sale.receiptNumber, receipt.customerName)}
      draft={{ saleId, customerId: receipt.sale.customerId, lines }}
      total={sumMoney(products, (product) =>
        calculateRefund(product, sumReturnCount(getCount(product.itemId)))
      )}
      initialChoice={suggestRefund(receipt.payments)}
      history={history}
      isDirty={isDirty}
    >
      {products.map(({ itemId, soldUnits, returnedUnits, paidAmount }) => (
        <ReturnCountCard
          key={itemId}
          itemId={itemId}
          count={getCount(itemId)}
          maxUnits={soldUnits - returnedUnits}
          onChange={(count) => setCounts({ ...counts, [itemId]: count })}
        >
          <Text variant="captionBold" color="plum">
            {joinDetails(
              t('returns.sold', { units: soldUnits, amount: formatMoney(paidAmount) }),
              returnedUnits > 0 && t('returns.alreadyReturned', { units: returnedUnits })
            )}
          </Text>
        </ReturnCountCard>
      ))}
      <Button
        variant="dashed"
        size="small"
        label={t('returns.selectAll')}
        onPress={selectAllUnits}
      />
    </RefundSheet>
  );
}
