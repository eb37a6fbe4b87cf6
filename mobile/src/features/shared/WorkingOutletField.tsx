// Chooses the outlet that the member is working at. A bakery with one outlet never sees it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type OutletScope, setWorkingOutlet, useOutlets, useWorkingOutlet } from '@/state/outlets';
import { SelectField } from '@/ui';

export function WorkingOutletField({ scope }: { scope?: OutletScope }): ReactElement | null {
  const { t } = useTranslation();
  const outlets = useOutlets(scope);
  const workingOutlet = useWorkingOutlet(scope);
  if (outlets.length < 2) return null;
  return (
    <SelectField
      label={t('forms.outlet')}
      options={outlets.map((outlet) => ({ value: outlet.id, label: outlet.name }))}
      value={workingOutlet?.id ?? null}
      onChange={setWorkingOutlet}
    />
  );
}
