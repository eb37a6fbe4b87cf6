// Chooses, adds or clears a customer, and shows what they owe and their credit left.
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, IconButton, PickerField, Row } from '@/ui';

import { joinDetails } from '../shared/names';
import { useCustomer } from './useCustomer';
import { useCustomerSelection } from './useCustomerSelection';
import { useCustomerText } from './useCustomerText';

interface CustomerFieldProps extends Pick<
  ComponentProps<typeof PickerField>,
  'error' | 'isLabelHidden' | 'ref'
> {
  customerId: string | null;
  onChange: (customerId: string | null) => void;
}

export function CustomerField({
  customerId,
  onChange,
  ref,
  ...fieldProps
}: CustomerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { describeBalance, describeCredit } = useCustomerText();
  const selection = useCustomerSelection(onChange);
  const customer = useCustomer(customerId);
  return (
    <Field
      {...fieldProps}
      label={t('customers.customer')}
      hint={customer && joinDetails(describeBalance(customer), describeCredit(customer))}
    >
      <Row gap="xs">
        <PickerField
          ref={ref}
          flex={1}
          icon="user"
          isLabelHidden
          label={t('customers.customer')}
          placeholder={t('customers.field.placeholder')}
          value={customerId}
          {...selection}
        />
        {customerId !== null && (
          <IconButton icon="x" label={t('customers.field.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
