// The item form's category. A saved item cannot change between material and product.
import { isProduct, ITEM_CATEGORIES } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '@/ui';

import type { ItemForm } from './itemForm';
import { LockedField } from './LockedField';

interface ItemCategoryFieldProps {
  form: ItemForm;
  isSaved: boolean;
}

export function ItemCategoryField({ form, isSaved }: ItemCategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  const label = t('stock.fields.category');
  if (isSaved && isProduct({ category: value })) {
    return (
      <LockedField
        label={label}
        value={t(`stock.categories.${value}`)}
        reason={t('stock.form.categoryLocked')}
      />
    );
  }
  const options = ITEM_CATEGORIES.filter((category) => !isSaved || !isProduct({ category })).map(
    (category) => ({ value: category, label: t(`stock.categories.${category}`) })
  );
  return (
    <Field label={label}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
