// The form that adds or edits a customer. It queries a name or phone that another customer has.
import { zodResolver } from '@hookform/resolvers/zod';
import { findDuplicateCustomer, type Duplicate } from '@loafbook/core/customers/contacts';
import type { Customer } from '@loafbook/core/customers/tables';
import { LIMITS } from '@loafbook/core/limits';
import { ZERO_MONEY } from '@loafbook/core/money';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '@/device/ids';
import { getBooks, usePermission } from '@/state/books';
import { closeSheet, FormTextField, Notice, Sheet, showToast } from '@/ui';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  formatMoneyField,
} from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { pickChangedFields } from '../shared/pickChangedFields';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { CreditLimitChanges } from './CreditLimitChanges';

const PHONE_PATTERN = /^\+?[\d\s-]+$/;

const customerFormSchema = z.object({
  name: createTextField(),
  phone: allowBlank(createTextField(LIMITS.phoneLength)),
  creditLimit: allowBlank(createMoneyField({ allowZero: true })),
  openingBalance: allowBlank(createMoneyField({ allowZero: true })).transform(
    (amount) => amount ?? ZERO_MONEY
  ),
});

interface CustomerFormSheetProps {
  customer?: Customer;
  query?: string;
  onSelect?: (customerId: string) => void;
}

export function CustomerFormSheet({
  customer,
  query = '',
  onSelect,
}: CustomerFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { submitFormRecord, errorMessage } = useRecordSubmission('customer.save');
  const [original] = useState(customer);
  const [customerId] = useState(() => customer?.id ?? createId());
  const [duplicate, setDuplicate] = useState<Duplicate>();
  const isPhoneQuery = PHONE_PATTERN.test(query);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: {
      name: original?.name ?? (isPhoneQuery ? '' : query),
      phone: original?.phone ?? (isPhoneQuery ? query : ''),
      creditLimit: formatMoneyField(original?.creditLimit),
      openingBalance: formatMoneyField(original?.openingBalance || null),
    },
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') setDuplicate(undefined);
        },
      }),
    [form]
  );

  function selectCustomer(selectedId: string): void {
    closeSheet();
    onSelect?.(selectedId);
  }

  const saveCustomer = form.handleSubmit(async ({ name, phone, ...terms }) => {
    const match = findDuplicateCustomer(getBooks(), { name, phone }, original);
    if (match && !duplicate) return setDuplicate(match);
    const fields = { name, phone, ...(canSupervise ? terms : {}) };
    const result = await submitFormRecord({
      customerId,
      ...pickChangedFields(original ?? {}, fields),
    });
    if (!result.ok) return;
    showToast(t('customers.form.saved', { name }));
    selectCustomer(customerId);
  });

  return (
    <Sheet
      title={t(original ? 'customers.form.editTitle' : 'customers.add')}
      isDirty={form.formState.isDirty}
      footer={
        <>
          {duplicate && (
            <Notice
              status="warning"
              message={t(`customers.form.duplicate.${duplicate.field}`, {
                name: duplicate.customer.name,
              })}
              action={
                onSelect && {
                  label: t('customers.form.useExisting'),
                  onPress: () => selectCustomer(duplicate.customer.id),
                }
              }
            />
          )}
          <SubmitFooter
            errorMessage={errorMessage}
            label={t(duplicate ? 'customers.form.saveDuplicate' : 'customers.form.save')}
            isLoading={form.formState.isSubmitting}
            onPress={saveCustomer}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        keypad="name"
        label={t('customers.form.name')}
      />
      <FormTextField form={form} name="phone" keypad="phone" label={t('customers.form.phone')} />
      {canSupervise ? (
        <>
          <FormMoneyField
            form={form}
            name="creditLimit"
            nextName="openingBalance"
            label={t('customers.form.creditLimit')}
            hint={t('customers.form.creditLimitHint')}
          />
          <FormMoneyField
            form={form}
            name="openingBalance"
            label={t('customers.form.openingBalance')}
            hint={t('customers.form.openingBalanceHint')}
          />
          {original && <CreditLimitChanges customerId={customerId} />}
        </>
      ) : (
        <Notice message={t('customers.form.managerSetsLimit')} />
      )}
    </Sheet>
  );
}
