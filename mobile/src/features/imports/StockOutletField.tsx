// Chooses the store or shop that holds a file's opening stock, if there is more than one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import { SelectField } from '@/ui';

interface StockOutletFieldProps {
  value: string;
  onChange: (outletId: string) => void;
}

export function StockOutletField(props: StockOutletFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useOutlets('counter').map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  return <SelectField label={t('imports.preview.outlet')} options={options} {...props} />;
}
