// Adds an outlet, or edits the name and kind of `outlet`.
import { zodResolver } from '@hookform/resolvers/zod';
import { OUTLET_KINDS, type Outlet } from '@loafbook/core/team/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '@/device/ids';
import { closeSheet, Field, FormTextField, Segments, Sheet, showToast } from '@/ui';

import { createTextField } from '../shared/fieldSchemas';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { OUTLET_ICONS } from './outletIcons';

const outletFormSchema = z.object({ name: createTextField(), kind: z.enum(OUTLET_KINDS) });

export function OutletForm({ outlet }: { outlet?: Outlet }): ReactElement {
  const { t } = useTranslation();
  const [outletId] = useState(() => outlet?.id ?? createId());
  const { submitFormRecord, errorMessage } = useRecordSubmission('outlet.save');
  const params = useLocalSearchParams<{ kind?: string }>();
  const initialKind = OUTLET_KINDS.find((kind) => kind === params.kind) ?? 'shop';
  const form = useForm({
    resolver: zodResolver(outletFormSchema),
    defaultValues: { name: outlet?.name ?? '', kind: outlet?.kind ?? initialKind },
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const { isDirty, isSubmitting } = form.formState;

  const saveOutlet = form.handleSubmit(async ({ name, kind }) => {
    const result = await submitFormRecord({ outletId, name, kind });
    if (!result.ok) return;
    showToast(t('team.saved', { name }));
    closeSheet();
  });

  return (
    <Sheet
      title={t(outlet ? 'team.outlet.edit' : 'team.outlet.add')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('team.outlet.save')}
          errorMessage={errorMessage}
          isLoading={isSubmitting}
          onPress={saveOutlet}
        />
      }
    >
      <FormTextField form={form} name="name" label={t('team.outlet.name')} keypad="name" />
      <Field label={t('team.outlet.kind')} hint={t(`team.outlet.kindHints.${kindField.value}`)}>
        <Segments
          label={t('team.outlet.kind')}
          options={OUTLET_KINDS.map((kind) => ({
            value: kind,
            label: t(`team.outlet.kinds.${kind}`),
            icon: OUTLET_ICONS[kind],
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
    </Sheet>
  );
}
