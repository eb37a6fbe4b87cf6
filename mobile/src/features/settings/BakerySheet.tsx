// The Owner's form for the bakery's name, contact details, currency, time zone and limits.
import { zodResolver } from '@hookform/resolvers/zod';
import { isValidTimeZone } from '@loafbook/core/calendar';
import { LIMITS } from '@loafbook/core/limits';
import { CURRENCIES, CURRENCY_SYMBOLS, formatAmount, ZERO_MONEY } from '@loafbook/core/money';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18next } from '@/i18n';
import { useBakery, usePermission } from '@/state/books';
import { closeSheet, FormSelectField, FormTextField, Sheet, showToast } from '@/ui';

import { HomeRedirect } from '../navigation/HomeRedirect';
import {
  allowBlank,
  createMarginField,
  createMoneyField,
  createPercentField,
  createTextField,
} from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { pickChangedFields } from '../shared/pickChangedFields';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { useTimeZoneOptions } from './useTimeZoneOptions';

const bakeryFormSchema = z.object({
  name: createTextField(),
  address: allowBlank(createTextField(LIMITS.noteLength)),
  phone: allowBlank(createTextField(LIMITS.phoneLength)),
  minMarginPercent: createMarginField(),
  maxDiscountPercent: createPercentField(),
  defaultCreditLimit: createMoneyField({ allowZero: true }),
  currency: z.enum(CURRENCIES),
  timeZone: z.string().refine(isValidTimeZone, i18next.t('settings.bakery.unknownTimeZone')),
});

export function BakerySheet(): ReactElement {
  const { t } = useTranslation();
  const canManageBakery = usePermission('manageBakery');
  const [original] = useState(useBakery());
  const { name, address, phone, currency, timeZone } = original;
  const timeZoneOptions = useTimeZoneOptions(timeZone);
  const { submitFormRecord, errorMessage } = useRecordSubmission('bakery.update');
  const form = useForm({
    resolver: zodResolver(bakeryFormSchema),
    defaultValues: {
      name,
      address: address ?? '',
      phone: phone ?? '',
      currency,
      timeZone,
      minMarginPercent: String(original.minMarginPercent),
      maxDiscountPercent: String(original.maxDiscountPercent ?? 0),
      defaultCreditLimit: formatAmount(original.defaultCreditLimit ?? ZERO_MONEY),
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  const saveBakery = form.handleSubmit(async (details) => {
    const result = await submitFormRecord(pickChangedFields(original, details));
    if (!result.ok) return;
    showToast(t('settings.bakery.saved'));
    closeSheet();
  });

  if (!canManageBakery) return <HomeRedirect />;
  return (
    <Sheet
      title={t('settings.bakery.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('settings.bakery.save')}
          errorMessage={errorMessage}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={saveBakery}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="address"
        label={t('settings.bakery.name')}
        keypad="name"
      />
      <FormTextField
        form={form}
        name="address"
        nextName="phone"
        label={t('settings.bakery.address')}
        autoComplete="street-address"
      />
      <FormTextField form={form} name="phone" label={t('settings.bakery.phone')} keypad="phone" />
      <FormSelectField
        form={form}
        name="currency"
        label={t('settings.bakery.currency')}
        hint={t('settings.bakery.currencyHint')}
        options={CURRENCIES.map((value) => ({
          value,
          label: t(`settings.currencies.${value}`, { symbol: CURRENCY_SYMBOLS[value] }),
          description: value,
        }))}
      />
      <FormSelectField
        form={form}
        name="timeZone"
        label={t('settings.bakery.timeZone')}
        hint={t('settings.bakery.timeZoneHint')}
        options={timeZoneOptions}
      />
      <FormTextField
        form={form}
        name="minMarginPercent"
        label={t('settings.bakery.minMargin')}
        hint={t('settings.bakery.minMarginHint')}
        keypad="decimal"
        suffix="%"
      />
      <FormTextField
        form={form}
        name="maxDiscountPercent"
        nextName="defaultCreditLimit"
        label={t('settings.bakery.maxDiscount')}
        hint={t('settings.bakery.maxDiscountHint')}
        keypad="decimal"
        suffix="%"
      />
      <FormMoneyField
        form={form}
        name="defaultCreditLimit"
        label={t('settings.bakery.defaultCreditLimit')}
        hint={t('settings.bakery.defaultCreditLimitHint')}
      />
    </Sheet>
  );
}
