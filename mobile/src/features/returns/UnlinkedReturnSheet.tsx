// A return without its original sale, at typed prices. It needs a Manager.
import { LIMITS } from '@loafbook/core/limits';
import { CURRENCY_SYMBOLS, type Money } from '@loafbook/core/money';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';
import { listTillProducts } from '@loafbook/core/sales/products';
import {
  buildReturnLines,
  suggestRefund,
  sumReturnCount,
  type ReturnCount,
} from '@loafbook/core/sales/returnDraft';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CustomerField } from '@/features/customers/CustomerField';
import { createMoneyField, formatMoneyField } from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';
import { useBakery, useBooks, usePermission } from '@/state/books';
import { Button, Notice, Picker, TextField } from '@/ui';

import { RefundSheet } from './RefundSheet';
import { ReturnCountCard } from './ReturnCountCard';

interface ProductDraft {
  itemId: string;
  count: ReturnCount;
  priceText: string;
}

function parsePrice({ priceText, count }: ProductDraft): z.ZodSafeParseResult<Money> {
  return createMoneyField({ allowZero: true })
    .refine(
      (price) => price * sumReturnCount(count) <= LIMITS.money,
      i18next.t('forms.money.tooLarge')
    )
    .safeParse(priceText);
}

export function UnlinkedReturnSheet(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useBakery();
  const canSupervise = usePermission('supervise');
  const products = useBooks(listTillProducts);
  const [drafts, setDrafts] = useState<ProductDraft[]>([]);
  const [customerId, setCustomerId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const lines = drafts.flatMap((draft) =>
    buildReturnLines(draft.itemId, draft.count).map((line) => ({
      ...line,
      unitPrice: parsePrice(draft).data,
    }))
  );
  const pricedLines = lines.flatMap(({ unitPrice, ...line }) =>
    unitPrice === undefined ? [] : [{ ...line, unitPrice }]
  );
  const isValid = pricedLines.length === lines.length;
  const otherProducts = products.filter(({ id }) => drafts.every(({ itemId }) => itemId !== id));

  function addProduct(itemId: string): void {
    const priceText = formatMoneyField(products.find(({ id }) => id === itemId)?.retailPrice);
    setDrafts([...drafts, { itemId, count: { good: 1, stale: 0 }, priceText }]);
  }

  function updateDraft(itemId: string, changes: Partial<ProductDraft>): void {
    setDrafts(drafts.map((draft) => (draft.itemId === itemId ? { ...draft, ...changes } : draft)));
  }

  return (
    <RefundSheet
      title={t('returns.unlinked.title')}
      draft={{ customerId, lines: isValid ? pricedLines : [] }}
      total={calculateSaleTotal(pricedLines)}
      initialChoice={suggestRefund([])}
      isDirty={drafts.length > 0}
    >
      {!canSupervise && <Notice message={t('returns.unlinked.needsManager')} />}
      <CustomerField customerId={customerId} onChange={setCustomerId} />
      {drafts.map((draft) => (
        <ReturnCountCard
          key={draft.itemId}
          itemId={draft.itemId}
          count={draft.count}
          onChange={(count) => updateDraft(draft.itemId, { count })}
        >
          <TextField
            label={t('returns.unlinked.price')}
            keypad="decimal"
            prefix={CURRENCY_SYMBOLS[currency]}
            value={draft.priceText}
            error={parsePrice(draft).error?.issues[0]?.message}
            onChangeText={(priceText) => updateDraft(draft.itemId, { priceText })}
          />
        </ReturnCountCard>
      ))}
      <Button
        variant="dashed"
        icon="plus"
        label={t('returns.unlinked.addProduct')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          title={t('returns.unlinked.addProduct')}
          options={otherProducts.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={addProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </RefundSheet>
  );
}
