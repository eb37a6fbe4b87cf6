import type { Books } from '@loafbook/core/books/books';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import type { Picker, PickerOption } from '@/ui';

import { openNewCustomerSheet } from './newCustomerRequest';
import { selectCustomerOptions } from './selectCustomerOptions';

type CustomerSelection = Pick<ComponentProps<typeof Picker>, 'options' | 'onChange' | 'addAction'>;

function selectOptions(books: Books, needsOptions: boolean): PickerOption[] {
  return needsOptions ? selectCustomerOptions(books) : [];
}

/** Returns the props of a picker that chooses a customer or adds one in place. */
export function useCustomerSelection(
  onChange: (customerId: string) => void,
  needsOptions = true
): CustomerSelection {
  const { t } = useTranslation();
  return {
    options: useBooks(selectOptions, needsOptions),
    onChange,
    addAction: {
      label: t('customers.add'),
      onPress: (query) => openNewCustomerSheet({ query, onSelect: onChange }),
    },
  };
}
