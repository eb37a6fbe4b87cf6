// The form for a new or an existing order. Only a new one has a customer to choose and a deposit.
import { zodResolver } from '@hookform/resolvers/zod';
import { calculateSaleTotal } from '@loafbook/core/sales/amounts';
import type { ReactElement } from 'react';
import { Controller, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/features/customers/CustomerField';
import { AmountRow } from '@/features/sales/AmountRow';
import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { PaymentMethodField } from '@/features/shared/PaymentMethodField';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import type { SubmitResult } from '@/state/records';
import { closeSheet, FormTextField, Sheet, showToast } from '@/ui';

import {
  orderFormSchema,
  readLines,
  type OrderFormOutput,
  type OrderFormValues,
} from './orderForm';
import { OrderProductFields } from './OrderProductFields';
import { OrderScheduleFields } from './OrderScheduleFields';

interface OrderFormSheetProps {
  /** The customer of an existing order. */
  customerName?: string;
  defaultValues: OrderFormValues;
  onSubmit: (order: OrderFormOutput) => Promise<SubmitResult>;
}

export function OrderFormSheet({
  customerName,
  defaultValues,
  onSubmit,
}: OrderFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(orderFormSchema), defaultValues });
  const { control, formState } = form;
  const [lines, depositAmount] = useWatch({ control, name: ['lines', 'depositAmount'] });
  const { field: method } = useController({ control, name: 'depositMethod' });
  const isNew = customerName === undefined;

  const saveOrder = form.handleSubmit(async (order) => {
    const result = await onSubmit(order);
    if (result.ok) {
      showToast(t(`orders.form.${form.getValues('kind')}.saved`));
      closeSheet();
    } else {
      const field = result.reason.code === 'deposit_exceeds_total' ? 'depositAmount' : 'root';
      form.setError(field, { message: result.message }, { shouldFocus: true });
    }
  });

  return (
    <Sheet
      title={t(isNew ? 'orders.form.newTitle' : 'orders.form.editTitle')}
      overline={customerName}
      isDirty={formState.isDirty}
      footer={
        <>
          <AmountRow
            label={t('orders.total')}
            amount={calculateSaleTotal(readLines(lines))}
            size="medium"
          />
          <SubmitFooter
            errorMessage={formState.errors.root?.message ?? null}
            label={t('orders.form.save')}
            isLoading={formState.isSubmitting}
            onPress={saveOrder}
          />
        </>
      }
    >
      {isNew && (
        <Controller
          control={control}
          name="customerId"
          render={({ field, fieldState }) => (
            <CustomerField
              ref={field.ref}
              customerId={field.value || null}
              error={fieldState.error?.message}
              onChange={(customerId) => field.onChange(customerId ?? '')}
            />
          )}
        />
      )}
      <OrderProductFields form={form} />
      <OrderScheduleFields form={form} />
      <FormTextField
        form={form}
        name="note"
        label={t('orders.note')}
        hint={t('orders.form.noteHint')}
        multiline
      />
      {isNew && (
        <>
          <FormMoneyField
            form={form}
            name="depositAmount"
            label={t('orders.deposit.amount')}
            hint={t('orders.form.depositHint')}
          />
          {depositAmount !== '' && (
            <PaymentMethodField value={method.value} onChange={method.onChange} />
          )}
          <WorkingOutletField scope="counter" />
        </>
      )}
    </Sheet>
  );
}
