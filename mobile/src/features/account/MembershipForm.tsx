// What creating and joining a bakery share: the member's name, the form's error and its button.
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type FieldPath, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '@/ui';

interface MembershipFormProps<Values extends { memberName?: string }, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: (request: Output) => Promise<void>;
  onDirtyChange?: (isDirty: boolean) => void;
  /** The fields above the member's name. */
  children: ReactNode;
}

export function MembershipForm<Values extends { memberName?: string }, Output>({
  form,
  submitLabel,
  onSubmit,
  onDirtyChange,
  children,
}: MembershipFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <>
      {children}
      <FormTextField
        form={form}
        name={'memberName' as FieldPath<Values>}
        label={t('account.setup.memberName')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      {errors.root?.message ? <Notice status="error" message={errors.root.message} /> : null}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
