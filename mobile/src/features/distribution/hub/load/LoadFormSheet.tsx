// Sends products to a van, which starts a trip or reloads its open one.
import { zodResolver } from '@hookform/resolvers/zod';
import { findOpenTrip } from '@loafbook/core/distribution/trips';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { getRowName } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { getBooks, useBooks } from '@/state/books';
import { Button, closeSheet, Notice, Sheet, showToast, VirtualList } from '@/ui';

import {
  getLastLoadPrefill,
  listLoadableProducts,
  loadFormSchema,
  type LoadValues,
} from './loadForm';
import { LoadProductRow } from './LoadProductRow';
import { LoadRouteFields } from './LoadRouteFields';

export function LoadFormSheet({ defaultValues }: { defaultValues: LoadValues }): ReactElement {
  const { t } = useTranslation();
  const { submitFormRecord, errorMessage } = useRecordSubmission('trip.dispatch');
  const [formError, setFormError] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(loadFormSchema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const [vanId, fromOutletId] = useWatch({
    control: form.control,
    name: ['vanId', 'fromOutletId'],
  });
  const products = useBooks(listLoadableProducts, fromOutletId);
  const lastLoad = useBooks(getLastLoadPrefill, vanId);
  const isReload = useBooks(findOpenTrip, vanId) !== undefined;

  const sendLoad = form.handleSubmit(
    async (load) => {
      const isEmpty = load.lines.length === 0;
      setFormError(isEmpty ? t('vans.load.noLines') : null);
      if (isEmpty) return;
      const result = await submitFormRecord(load);
      if (!result.ok) return;
      showToast(t('vans.load.saved', { name: getRowName(getBooks(), 'outlet', load.vanId) }));
      closeSheet();
    },
    // The invalid field may be scrolled out of view.
    () => setFormError(t('vans.load.invalid'))
  );

  function fillLastLoad(): void {
    form.reset({ ...form.getValues(), ...lastLoad }, { keepDefaultValues: true });
  }

  return (
    <Sheet
      title={t(isReload ? 'vans.load.reloadTitle' : 'vans.load.title')}
      isDirty={isDirty}
      isScrollable={false}
      footer={
        <SubmitFooter
          label={t('vans.load.save')}
          errorMessage={formError ?? errorMessage}
          isLoading={isSubmitting}
          onPress={sendLoad}
        />
      }
    >
      <VirtualList
        items={products}
        getKey={({ item }) => item.id}
        renderRow={(product) => <LoadProductRow form={form} {...product} />}
        header={
          <>
            <LoadRouteFields form={form} isReload={isReload} />
            {lastLoad && (
              <Button
                label={t('vans.sameAsLastTime')}
                icon="repeat"
                variant="secondary"
                size="small"
                onPress={fillLastLoad}
              />
            )}
          </>
        }
        empty={<Notice status="warning" message={t('vans.load.noProducts')} />}
        footer={<FormMoneyField form={form} name="float" label={t('vans.load.float')} />}
      />
    </Sheet>
  );
}
