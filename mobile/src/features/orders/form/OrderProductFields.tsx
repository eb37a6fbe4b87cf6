// The ordered products, and the price list that their prices start from.
import { listTillProducts, SELLING_MODES, type SellingMode } from '@loafbook/core/sales/products';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getBooks, useBooks } from '@/state/books';
import { Button, Field, Picker, Segments } from '@/ui';

import { formatListedPrice, type OrderForm } from './orderForm';
import { OrderLineFields } from './OrderLineFields';

export function OrderProductFields({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const { field: mode } = useController({ control, name: 'mode' });
  const { errors } = useFormState({ control, name: 'lines' });
  const products = useBooks(listTillProducts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addLabel = t('orders.form.addProduct');

  /** A price that was typed over stays. */
  function changeMode(nextMode: SellingMode): void {
    form.getValues('lines').forEach(({ itemId, unitPrice }, index) => {
      if (unitPrice !== formatListedPrice(getBooks(), itemId, mode.value)) return;
      form.setValue(`lines.${index}.unitPrice`, formatListedPrice(getBooks(), itemId, nextMode));
    });
    mode.onChange(nextMode);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addLine(itemId: string): void {
    const unitPrice = formatListedPrice(getBooks(), itemId, mode.value);
    append({ itemId, units: '1', unitPrice }, { shouldFocus: false });
  }

  return (
    <>
      <Field label={t('orders.form.mode')}>
        <Segments
          label={t('orders.form.mode')}
          options={SELLING_MODES.map((value) => ({ value, label: t(`sales.till.modes.${value}`) }))}
          value={mode.value}
          onChange={changeMode}
        />
      </Field>
      {lines.map(({ id, itemId }, index) => (
        <OrderLineFields
          key={id}
          form={form}
          index={index}
          itemId={itemId}
          onRemove={() => remove(index)}
        />
      ))}
      <Field isLabelHidden label={addLabel} error={(errors.lines?.root ?? errors.lines)?.message}>
        <Button variant="dashed" size="small" icon="plus" label={addLabel} onPress={openPicker} />
      </Field>
      {isPickerOpen && (
        <Picker
          title={addLabel}
          options={products
            .filter(({ id }) => !lines.some(({ itemId }) => itemId === id))
            .map(({ id, name }) => ({ value: id, label: name }))}
          onChange={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
