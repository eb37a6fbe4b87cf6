// Chooses, adds or clears a customer, and shows what they owe and their credit left.
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, IconButton, SelectField, Row } from '@/ui';

import { joinDetails } from '../shared/names';
import { useCustomer } from './useCustomer';
import { useCustomerSelection } from './useCustomerSelection';
import { useCustomerText } from './useCustomerText';

interface CustomerFieldProps extends Pick<
  ComponentProps<typeof SelectField>,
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
  // Sorting thousands of customers would delay the opening of every sheet that has this field.
  const [wasOpened, setWasOpened] = useState(false);
  const { options, ...selection } = useCustomerSelection(onChange, wasOpened);
  const customer = useCustomer(customerId);
  const selectedOptions = customer ? [{ value: customer.id, label: customer.name }] : [];
  return (
    <Field
      {...fieldProps}
      label={t('customers.customer')}
      hint={customer && joinDetails(describeBalance(customer), describeCredit(customer))}
    >
      <Row gap="xs">
        <SelectField
          ref={ref}
          flex={1}
          icon="user"
          isLabelHidden
          label={t('customers.customer')}
          placeholder={t('customers.field.placeholder')}
          value={customerId}
          options={wasOpened ? options : selectedOptions}
          onOpen={() => setWasOpened(true)}
          {...selection}
        />
        {customerId !== null && (
          <IconButton icon="x" label={t('customers.field.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
