// A count field for each product, and the offer to settle units that were sold before packing.
import { type Books, requireRow } from '@loafbook/core/books/books';
import { getUnsettledShortfall } from '@loafbook/core/stock/deposits';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { FormTextField, Toggle } from '@/ui';

import { type CountsForm } from './countsForm';

interface CountFieldsProps {
  form: CountsForm;
  itemIds: string[];
  outletId: string;
  autoFocus?: boolean;
}

function selectProducts(
  books: Books,
  outletId: string,
  ...itemIds: string[]
): { name: string; shortfallLabel: string | null }[] {
  return itemIds.map((itemId) => {
    const item = requireRow(books, 'item', itemId);
    const shortfall = getUnsettledShortfall(books, itemId, outletId);
    return {
      name: item.name,
      shortfallLabel:
        shortfall > 0 ? `${item.name}: ${formatExactQuantity(shortfall, item)}` : null,
    };
  });
}

export function CountFields({
  form,
  itemIds,
  outletId,
  autoFocus,
}: CountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const products = useBooks(selectProducts, outletId, ...itemIds);
  const shortfalls = joinDetails(...products.map(({ shortfallLabel }) => shortfallLabel));
  const { value, onChange } = useController({
    control: form.control,
    name: 'settlesShortfall',
  }).field;
  return (
    <>
      {products.map(({ name }, index) => (
        <FormTextField
          key={itemIds[index]}
          form={form}
          name={`outputs.${index}.units`}
          nextName={index + 1 < products.length ? `outputs.${index + 1}.units` : undefined}
          label={name}
          keypad="integer"
          suffix={t('production.pack.unit')}
          autoFocus={autoFocus && index === 0}
        />
      ))}
      {shortfalls !== '' && (
        <Toggle
          label={t('production.pack.settle')}
          hint={t('production.pack.settleHint', { shortfalls })}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
