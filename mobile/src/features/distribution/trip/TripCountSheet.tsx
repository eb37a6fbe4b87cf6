// A blind count of a trip's leftovers and cash, for closing it or correcting it.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useCallback } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { Card, Column, FormTextField, Notice, Row, Sheet, Text } from '@/ui';

import { FormMoneyField } from '../../shared/FormMoneyField';
import { joinDetails } from '../../shared/names';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { OtherProductButton } from './OtherProductButton';
import {
  createProductFields,
  createTripCountSchema,
  createTripCountValues,
  type TripCount,
} from './tripCountForm';
import type { TripDetails } from './tripDetails';

interface TripCountSheetProps {
  details: TripDetails;
  purpose: 'close' | 'correct';
  cashHint: string;
  getProductHint?: (itemId: string) => string;
  errorMessage: string | null;
  onSubmit: (count: TripCount) => Promise<void>;
}

export function TripCountSheet({
  details,
  purpose,
  cashHint,
  getProductHint,
  errorMessage,
  onSubmit,
}: TripCountSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const form = useForm({
    resolver: zodResolver(createTripCountSchema(details)),
    defaultValues: createTripCountValues(details),
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'products' });
  const focusFirstCount = useCallback(() => form.setFocus('products.0.units'), [form]);

  return (
    <Sheet
      title={t(`trip.${purpose}.title`)}
      overline={joinDetails(details.vanName, details.driverName)}
      isDirty={form.formState.isDirty}
      onShow={focusFirstCount}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t('trip.count.save')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(onSubmit)}
        />
      }
    >
      <Notice message={t(`trip.${purpose}.hint`)} />
      {fields.map(({ id, itemId, name }, index) => {
        const nextName =
          index + 1 < fields.length ? (`products.${index + 1}.units` as const) : 'cashHandedIn';
        return (
          <Card key={id} groupLabel={name} gap="xs">
            <Text variant="rowTitle">{name}</Text>
            {getProductHint && (
              <Text variant="caption" color="secondary">
                {getProductHint(itemId)}
              </Text>
            )}
            <Row align="flex-start">
              {(['units', 'damagedUnits'] as const).map((field) => (
                <Column key={field} flex={1}>
                  <FormTextField
                    form={form}
                    name={`products.${index}.${field}`}
                    nextName={nextName}
                    label={t(`trip.count.${field}`)}
                    keypad="integer"
                  />
                </Column>
              ))}
            </Row>
          </Card>
        );
      })}
      <OtherProductButton
        listedIds={fields.map(({ itemId }) => itemId)}
        onSelect={({ id, name }) => append(createProductFields(id, name))}
      />
      <FormMoneyField
        form={form}
        name="cashHandedIn"
        label={t('cash.tally.handedIn')}
        hint={cashHint}
      />
      {purpose === 'correct' && (
        <FormMoneyField
          form={form}
          name="float"
          label={t('cash.correct.fields.float')}
          hint={t('trip.correct.currentCash', { amount: formatMoney(details.shift.tally.float) })}
        />
      )}
    </Sheet>
  );
}
