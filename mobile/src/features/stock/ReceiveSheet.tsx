// Records a delivery or opening stock. It starts on the choice of item unless the URL names some.
import { zodResolver } from '@hookform/resolvers/zod';
import { requireRow, type Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { LIMITS } from '@loafbook/core/limits';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { listStockSummaries, type StockSummary } from '@loafbook/core/stock/summaries';
import { isProduct } from '@loafbook/core/stock/tables';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Controller, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { getBooks, useBooks, useFormatMoney } from '@/state/books';
import { Button, closeSheet, Figure, Notice, Picker, Row, Sheet, Text, Toggle } from '@/ui';

import { confirmCosts } from './confirmCosts';
import { formatInlineName } from './formatInlineName';
import { ItemChoiceList } from './ItemChoiceList';
import { showUndoToast } from './movement/showUndoToast';
import {
  calculateTotal,
  createLineValues,
  createReceiptRecord,
  parseLine,
  receiveSchema,
  type Receipt,
} from './receiveForm';
import { ReceiveLineCard } from './ReceiveLineCard';
import { createReceiveValues, type ReceiveParams } from './receivePrefill';
import { SupplierField } from './SupplierField';
import { useStockOutlet } from './useStockOutlet';

/** Products come last, because few of them are bought in. */
function selectReceivableStock(books: Books): StockSummary[] {
  const summaries = listStockSummaries(books).filter(({ item }) => !item.archived);
  return sortBy(summaries, ({ item }) => Number(isProduct(item)));
}

export function ReceiveSheet(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<ReceiveParams>();
  const formatMoney = useFormatMoney();
  const outlet = useStockOutlet();
  const summaries = useBooks(selectReceivableStock);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { submitFormRecord, errorMessage } = useRecordSubmission('stock.receive');
  const form = useForm({
    resolver: zodResolver(receiveSchema),
    defaultValues: createReceiveValues(
      summaries.map(({ item }) => item),
      params
    ),
  });
  const { control, setFocus } = form;
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const parsedLines = useWatch({ control, name: 'lines' }).map(parseLine);
  const isOpening = useWatch({ control, name: 'opening' });
  const focusFirstQuantity = useCallback(() => setFocus('lines.0.quantity'), [setFocus]);

  function addLine(chosenItemId: string): void {
    const item = requireRow(getBooks(), 'item', chosenItemId);
    if (fields.length === 0 && !dirtyFields.supplier)
      form.setValue('supplier', item.lastSupplier ?? '');
    append(createLineValues(item), { focusName: `lines.${fields.length}.quantity` });
  }

  function describeReceipt({ lines, supplier }: Receipt): string {
    const [line] = lines;
    if (!line || lines.length > 1) {
      return t('stock.receive.receivedItems', { value: formatMoney(calculateTotal(lines)) });
    }
    return t(supplier ? 'movements.receive.receivedFrom' : 'stock.receive.receivedItem', {
      supplier,
      quantity: formatExactQuantity(line.qty, line.item),
      name: formatInlineName(line.item.name),
    });
  }

  async function saveReceipt(receipt: Receipt): Promise<void> {
    if (!(await confirmCosts(receipt.lines, formatMoney))) return;
    const result = await submitFormRecord(createReceiptRecord(getBooks(), receipt, outlet.id));
    if (!result.ok) return;
    showUndoToast(describeReceipt(receipt), result.id);
    closeSheet();
  }

  if (fields.length === 0) {
    return (
      <Sheet
        title={t('stock.receive.title')}
        overline={t('stock.receive.chooseItem')}
        isDirty={dirtyFields.supplier}
        isScrollable={false}
      >
        <ItemChoiceList summaries={summaries} onChoose={addLine} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('stock.receive.title')}
      overline={outlet.name}
      isDirty={isDirty}
      onShow={params.quantity ? undefined : focusFirstQuantity}
      footer={
        <>
          {errorMessage ? <Notice status="error" message={errorMessage} /> : null}
          <Row justify="space-between">
            <Text variant="bodyBold">{t('stock.receive.total')}</Text>
            <Figure size="medium">
              {formatMoney(calculateTotal(parsedLines.filter((line) => line !== undefined)))}
            </Figure>
          </Row>
          <Button
            label={t('stock.receive.save')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(saveReceipt)}
          />
        </>
      }
    >
      {fields.map(({ id, item }, index) => (
        <ReceiveLineCard
          key={id}
          form={form}
          index={index}
          item={item}
          parsedLine={parsedLines[index]}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.linesPerRecord && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('stock.receive.addLine')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {!isOpening && <SupplierField form={form} />}
      <WorkingOutletField />
      <Controller
        control={control}
        name="opening"
        render={({ field }) => (
          <Toggle
            label={t('stock.receive.opening')}
            hint={t('stock.receive.openingHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {isPickerOpen && (
        <Picker
          title={t('stock.receive.chooseItem')}
          options={summaries.map(({ item }) => ({ value: item.id, label: item.name }))}
          onChange={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
