// Asks for a customer without a field to tap first.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from '@/ui';

import { useCustomerSelection } from './useCustomerSelection';

interface CustomerPickerProps {
  onChange: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ onChange, onClose }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const selection = useCustomerSelection(onChange);
  return <Picker title={t('customers.customer')} onClose={onClose} {...selection} />;
}
