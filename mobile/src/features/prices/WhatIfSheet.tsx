// Shows every product's cost and margin at trial ingredient prices, and applies suggested prices.
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@loafbook/core/limits';
import { DEFAULT_PRICE_STEP } from '@loafbook/core/prices/whatIf';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, usePermission } from '@/state/books';
import { closeSheet, EmptyState, Notice, Sheet, showToast, VirtualList } from '@/ui';

import { HomeRedirect } from '../navigation/HomeRedirect';
import { formatMoneyField } from '../shared/fieldSchemas';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { ForecastRow } from './ForecastRow';
import { ScenarioFields } from './ScenarioFields';
import { scenarioSchema, selectForecasts } from './scenarioForm';

export function WhatIfSheet(): ReactElement {
  const { t } = useTranslation();
  const canReadFinance = usePermission('readFinance');
  const canSetPrices = usePermission('setPrices');
  const { minMarginPercent } = useBakery();
  const { submitFormRecord, errorMessage } = useRecordSubmission('item.setPrices');
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(scenarioSchema),
    defaultValues: {
      costs: [],
      targetPercent: String(minMarginPercent),
      step: formatMoneyField(DEFAULT_PRICE_STEP),
    },
  });
  const values = useWatch({ control: form.control });
  const scenario = useMemo(() => scenarioSchema.safeParse(values).data, [values]);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const forecasts = useBooks(selectForecasts, scenario, excludedIds);
  const lines = (forecasts ?? [])
    .flatMap(({ suggestion }) => suggestion ?? [])
    .filter(({ itemId }) => !excludedIds.has(itemId));
  const isOverLimit = lines.length > LIMITS.linesPerRecord;

  function toggleProduct(productId: string): void {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(productId)) nextIds.add(productId);
    setExcludedIds(nextIds);
  }

  const applyPrices = form.handleSubmit(async () => {
    const result = await submitFormRecord({ lines });
    if (!result.ok) return;
    showToast(t('prices.applied'));
    closeSheet();
  });

  if (!canReadFinance) return <HomeRedirect />;
  return (
    <Sheet
      title={t('prices.title')}
      isScrollable={false}
      isDirty={form.formState.isDirty}
      footer={
        canSetPrices ? (
          <SubmitFooter
            label={t('prices.apply', { count: lines.length })}
            errorMessage={
              isOverLimit ? t('prices.tooMany', { max: LIMITS.linesPerRecord }) : errorMessage
            }
            isDisabled={lines.length === 0 || isOverLimit}
            isLoading={form.formState.isSubmitting}
            onPress={applyPrices}
          />
        ) : (
          <Notice message={t('prices.ownerOnly')} />
        )
      }
    >
      <VirtualList
        items={forecasts ?? []}
        getKey={({ product }) => product.id}
        header={<ScenarioFields form={form} />}
        renderRow={(forecast) => (
          <ForecastRow
            forecast={forecast}
            targetPercent={scenario?.targetPercent}
            isSelected={!excludedIds.has(forecast.product.id)}
            onToggle={() => toggleProduct(forecast.product.id)}
          />
        )}
        empty={
          forecasts ? (
            <EmptyState title={t('prices.emptyTitle')} message={t('prices.emptyMessage')} />
          ) : (
            <Notice status="warning" message={t('prices.invalid')} />
          )
        }
      />
    </Sheet>
  );
}
