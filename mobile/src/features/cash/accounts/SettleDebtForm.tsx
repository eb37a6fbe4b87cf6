// The form for a repayment or a waiver of one kind of staff debt. It starts at the full amount.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  STAFF_DEBT_KINDS,
  type StaffAccount,
  type StaffDebtKind,
} from '@loafbook/core/cash/tables';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import type { Till } from '@loafbook/core/sales/till';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatMoney } from '@/state/books';
import { closeSheet, Field, FormTextField, Segments, Sheet, showToast } from '@/ui';

import { createMoneyField, createTextField, formatMoneyField } from '../../shared/fieldSchemas';
import { FormMoneyField } from '../../shared/FormMoneyField';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useRecordSubmission } from '../../shared/useRecordSubmission';
import { WorkingOutletField } from '../../shared/WorkingOutletField';

const FORM_SCHEMAS = {
  repayment: z.object({ amount: createMoneyField(), reason: z.string() }),
  waiver: z.object({ amount: createMoneyField(), reason: createTextField() }),
};

interface SettleDebtFormProps {
  action: keyof typeof FORM_SCHEMAS;
  account: StaffAccount;
  name: string;
  till: Till;
}

export function SettleDebtForm({ action, account, name, till }: SettleDebtFormProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { submitFormRecord, errorMessage } = useRecordSubmission('staff.settle');
  const owedKinds = STAFF_DEBT_KINDS.filter((kind) => account[kind] > 0);
  const [debtKind, setDebtKind] = useState(owedKinds[0] ?? 'cash');
  const [method, setMethod] = useState<(typeof MONEY_METHODS)[number]>('cash');
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[action]),
    defaultValues: { amount: formatMoneyField(account[debtKind]), reason: '' },
  });

  function selectDebtKind(kind: StaffDebtKind): void {
    setDebtKind(kind);
    if (!form.getFieldState('amount').isDirty)
      form.resetField('amount', { defaultValue: formatMoneyField(account[kind]) });
  }

  const saveSettlement = form.handleSubmit(async ({ amount, reason }) => {
    const debt = { userId: account.id, debtKind, amount };
    const result = await submitFormRecord(
      action === 'waiver' ? { ...debt, action, reason } : { ...debt, ...till, action, method }
    );
    if (!result.ok) return;
    showToast(t(`cash.settle.${action}.saved`, { name, amount: formatMoney(amount) }));
    closeSheet();
  });

  return (
    <Sheet
      title={t(`cash.settle.${action}.title`)}
      overline={name}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t(`cash.settle.${action}.save`)}
          isLoading={form.formState.isSubmitting}
          onPress={saveSettlement}
        />
      }
    >
      {owedKinds.length > 1 && (
        <Segments
          label={t('cash.settle.debtKind')}
          options={owedKinds.map((value) => ({ value, label: t(`cash.accounts.kinds.${value}`) }))}
          value={debtKind}
          onChange={selectDebtKind}
        />
      )}
      <FormMoneyField
        form={form}
        name="amount"
        label={t('cash.amount')}
        hint={t('cash.accounts.kindAmount', {
          kind: t(`cash.accounts.kinds.${debtKind}`),
          amount: formatMoney(account[debtKind]),
        })}
        selectTextOnFocus
      />
      {action === 'waiver' ? (
        <FormTextField
          form={form}
          name="reason"
          label={t('cash.settle.reason')}
          hint={t('cash.settle.waiver.hint')}
        />
      ) : (
        <>
          <Field label={t('cash.bank.method')}>
            <Segments
              label={t('cash.bank.method')}
              options={MONEY_METHODS.map((value) => ({
                value,
                label: t(`sales.methods.${value}`),
              }))}
              value={method}
              onChange={setMethod}
            />
          </Field>
          <WorkingOutletField scope="counter" />
        </>
      )}
    </Sheet>
  );
}
