// Sends stock to another outlet. The source's products are listed, and materials are added singly.
import type { Books } from '@loafbook/core/books/books';
import { listSendableItems } from '@loafbook/core/distribution/deliveries';
import { LIMITS } from '@loafbook/core/limits';
import { ZERO_QUANTITY, type Quantity } from '@loafbook/core/quantity';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { getOutletStock } from '@loafbook/core/stock/levels';
import { isProduct, type Item } from '@loafbook/core/stock/tables';
import type { Outlet } from '@loafbook/core/team/tables';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRowName } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { getBooks, useBooks, useMember } from '@/state/books';
import { spacing } from '@/theme';
import { Button, Column, Notice, Picker, SelectField, Sheet, VirtualList } from '@/ui';

import { LineQuantityField } from './LineQuantityField';
import {
  createBlankLine,
  useQuantitiesForm,
  type LineItem,
  type LineValues,
  type Quantities,
} from './quantitiesForm';

interface SendFormSheetProps {
  outlets: Outlet[];
  sources: Outlet[];
  initialSourceId: string;
  initialDestinationId: string | undefined;
}

function createLine(item: Item): LineValues {
  return createBlankLine({ ...item, itemId: item.id }, { isOptional: true });
}

function createOption({ id, name }: Outlet | Item): { value: string; label: string } {
  return { value: id, label: name };
}

function selectStockByItem(books: Books, outletId: string): Map<string, Quantity> {
  return new Map(books.listRows('item').map(({ id }) => [id, getOutletStock(books, id, outletId)]));
}

export function SendFormSheet({
  outlets,
  sources,
  initialSourceId,
  initialDestinationId,
}: SendFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const [fromOutletId, setFromOutletId] = useState(initialSourceId);
  const [toOutletId, setToOutletId] = useState(initialDestinationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { submitFormRecord, errorMessage } = useRecordSubmission('dispatch.send');
  const sendableItems = useBooks(listSendableItems, member, fromOutletId);
  const stockByItem = useBooks(selectStockByItem, fromOutletId);
  const sourceName = useBooks(getRowName, 'outlet', fromOutletId);
  const form = useQuantitiesForm(sendableItems.filter(isProduct).map(createLine));
  const { isDirty, isSubmitting, errors } = form.formState;
  const { fields, append } = useFieldArray({ control: form.control, name: 'lines' });

  const isUnlisted = ({ id }: Item): boolean => !fields.some(({ item }) => item.itemId === id);
  const unlistedItems = sendableItems.filter(isUnlisted);
  const destinations = outlets.filter(({ id }) => id !== fromOutletId);
  const destination =
    destinations.length === 1 ? destinations[0] : destinations.find(({ id }) => id === toOutletId);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') form.clearErrors('root');
        },
      }),
    [form]
  );

  function changeDestination(outletId: string): void {
    setToOutletId(outletId);
    form.clearErrors('root');
  }

  function changeSource(outletId: string): void {
    setFromOutletId(outletId);
    const products = listSendableItems(getBooks(), member, outletId).filter(isProduct);
    append(products.filter(isUnlisted).map(createLine), { shouldFocus: false });
  }

  function addLine(itemId: string): void {
    const lines = unlistedItems.filter(({ id }) => id === itemId).map(createLine);
    append(lines, { focusName: `lines.${fields.length}.quantity` });
  }

  function showError(
    name: 'invalidQuantity' | 'noDestination' | 'noQuantity' | 'tooManyLines'
  ): void {
    form.setError('root', {
      message: t(`deliveries.send.${name}`, { limit: LIMITS.linesPerRecord }),
    });
  }

  async function sendStock(quantities: Quantities): Promise<void> {
    const lines = quantities.lines.filter(({ qty }) => qty > 0);
    if (!destination) return showError('noDestination');
    if (lines.length === 0) return showError('noQuantity');
    if (lines.length > LIMITS.linesPerRecord) return showError('tooManyLines');
    const result = await submitFormRecord({ fromOutletId, toOutletId: destination.id, lines });
    if (!result.ok) return;
    router.replace(`/deliveries/${result.id}`);
  }

  function renderLine({ item, index }: { item: LineItem; index: number }): ReactElement {
    const quantity = formatExactQuantity(stockByItem.get(item.itemId) ?? ZERO_QUANTITY, item);
    return (
      // The key remounts a recycled row, because a form field must keep one name.
      <Column key={item.itemId} style={styles.line}>
        <LineQuantityField
          form={form}
          item={item}
          index={index}
          lineCount={fields.length}
          hint={t('deliveries.send.available', { quantity })}
        />
      </Column>
    );
  }

  return (
    <Sheet
      title={t('deliveries.send.title')}
      overline={sourceName}
      isDirty={isDirty}
      isScrollable={false}
      footer={
        <SubmitFooter
          label={t('deliveries.send.submit')}
          errorMessage={errors.root?.message ?? errorMessage}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(sendStock, () => showError('invalidQuantity'))}
        />
      }
    >
      <VirtualList
        items={fields.map(({ item }, index) => ({ item, index }))}
        getKey={({ item }) => item.itemId}
        renderRow={renderLine}
        header={
          <>
            {sources.length > 1 && (
              <SelectField
                label={t('deliveries.send.from')}
                options={sources.map(createOption)}
                value={fromOutletId}
                onChange={changeSource}
              />
            )}
            <SelectField
              label={t('deliveries.send.to')}
              placeholder={t('deliveries.send.chooseOutlet')}
              options={destinations.map(createOption)}
              value={destination?.id ?? null}
              onChange={changeDestination}
            />
          </>
        }
        footer={
          <>
            {sendableItems.length === 0 && (
              <Notice message={t('deliveries.send.noStock', { outlet: sourceName })} />
            )}
            {unlistedItems.length > 0 && (
              <Button
                variant="dashed"
                icon="plus"
                label={t('deliveries.send.addItem')}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </>
        }
      />
      {isPickerOpen && (
        <Picker
          title={t('deliveries.send.addItem')}
          options={unlistedItems.map(createOption)}
          onChange={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.sm } });
