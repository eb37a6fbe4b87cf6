// A product's selling prices, which only the Owner may set.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { usePermission } from '@/state/books';
import { Notice } from '@/ui';

import type { ItemForm } from './itemForm';

export function ItemPriceFields({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const canSetPrices = usePermission('setPrices');
  if (!canSetPrices) return <Notice message={t('stock.form.ownerSetsPrices')} />;
  return (
    <>
      <FormMoneyField
        form={form}
        name="retailPrice"
        nextName="wholesalePrice"
        label={t('stock.fields.retailPrice')}
        hint={t('stock.form.retailPriceHint')}
      />
      <FormMoneyField
        form={form}
        name="wholesalePrice"
        label={t('stock.fields.wholesalePrice')}
        hint={t('stock.fields.optional')}
      />
    </>
  );
}
