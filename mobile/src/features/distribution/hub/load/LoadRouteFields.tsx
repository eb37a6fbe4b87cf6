// Chooses a load's van, driver and source.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBooks, useBooks } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { FormSelectField, Notice, SelectField, Row, type PickerOption } from '@/ui';

import { getDefaultDriverId, listDrivers, type LoadForm } from './loadForm';

function toOption({ id, name }: { id: string; name: string }): PickerOption {
  return { value: id, label: name };
}

interface LoadRouteFieldsProps {
  form: LoadForm;
  isReload: boolean;
}

export function LoadRouteFields({ form, isReload }: LoadRouteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const drivers = useBooks(listDrivers);
  const { field: vanField } = useController({ control: form.control, name: 'vanId' });
  const vans = useOutlets().filter(({ kind }) => kind === 'van');
  const sources = useOutlets('counter');

  function selectVan(vanId: string): void {
    vanField.onChange(vanId);
    form.setValue('driverId', getDefaultDriverId(getBooks(), vanId));
    form.clearErrors('driverId');
  }

  return (
    <>
      <Row align="flex-start">
        <SelectField
          label={t('vans.load.van')}
          flex={1}
          options={vans.map(toOption)}
          value={vanField.value}
          onChange={selectVan}
        />
        <FormSelectField
          form={form}
          name="driverId"
          label={t('vans.load.driver')}
          flex={1}
          options={drivers.map(toOption)}
          isDisabled={isReload}
        />
      </Row>
      {sources.length > 1 && (
        <FormSelectField
          form={form}
          name="fromOutletId"
          label={t('vans.load.source')}
          options={sources.map(toOption)}
        />
      )}
      {isReload && <Notice message={t('vans.load.reloadHint')} />}
    </>
  );
}
