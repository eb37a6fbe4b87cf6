// A sheet that asks for one count of cash. The field is never prefilled.
import { zodResolver } from '@hookform/resolvers/zod';
import type { Money } from '@loafbook/core/money';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from '@/ui';

import { createMoneyField } from '../shared/fieldSchemas';
import { FormMoneyField } from '../shared/FormMoneyField';
import { SubmitFooter } from '../shared/SubmitFooter';

const countFormSchema = z.object({ amount: createMoneyField({ allowZero: true }) });

interface CashCountSheetProps {
  title: string;
  fieldLabel: string;
  hint: string;
  submitLabel: string;
  errorMessage: string | null;
  onSubmit: (amount: Money) => Promise<void>;
  children?: ReactNode;
}

export function CashCountSheet({
  title,
  fieldLabel,
  hint,
  submitLabel,
  errorMessage,
  onSubmit,
  children,
}: CashCountSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(countFormSchema), defaultValues: { amount: '' } });
  const focusAmount = useCallback(() => form.setFocus('amount'), [form]);
  const saveCount = form.handleSubmit(({ amount }) => onSubmit(amount));
  return (
    <Sheet
      title={title}
      isDirty={form.formState.isDirty}
      onShow={focusAmount}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          onPress={saveCount}
        />
      }
    >
      <FormMoneyField form={form} name="amount" label={fieldLabel} hint={hint} />
      {children}
    </Sheet>
  );
}
