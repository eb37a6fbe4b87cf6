// Chooses, adds or clears a customer, and shows what they owe and their credit left.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { getCustomerSearchText } from '@loafbook/core/customers/contacts';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Field, IconButton, PickerField, Row, type PickerOption } from '@/ui';

import { joinDetails } from '../shared/names';
import { openNewCustomerSheet } from './newCustomerRequest';
import { useCustomer } from './useCustomer';
import { useCustomerText } from './useCustomerText';

interface CustomerFieldProps extends Pick<
  ComponentProps<typeof PickerField>,
  'error' | 'isLabelHidden' | 'ref'
> {
  customerId: string | null;
  onChange: (customerId: string | null) => void;
}

/** Lists the most recent buyers first, then the others by name. */
function selectOptions(books: Books): PickerOption[] {
  const options = books.listRows('customer').map((customer) => ({
    value: customer.id,
    label: customer.name,
    description: customer.phone ?? undefined,
    searchText: getCustomerSearchText(customer).toLowerCase(),
    lastPurchaseMs: customer.lastPurchaseAt ? Date.parse(customer.lastPurchaseAt) : 0,
  }));
  return sortBy(
    options,
    (option) => -option.lastPurchaseMs,
    (option) => option.searchText
  );
}

export function CustomerField({
  customerId,
  onChange,
  ref,
  ...fieldProps
}: CustomerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { describeBalance, describeCredit } = useCustomerText();
  const options = useBooks(selectOptions);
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
          options={options}
          value={customerId}
          onChange={onChange}
          addAction={{
            label: t('customers.add'),
            onPress: (query) => openNewCustomerSheet({ query, onSelect: onChange }),
          }}
        />
        {customerId !== null && (
          <IconButton icon="x" label={t('customers.field.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
