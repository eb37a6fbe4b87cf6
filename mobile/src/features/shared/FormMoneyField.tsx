// A form field for an amount in the bakery's currency.
import { CURRENCY_SYMBOLS } from '@loafbook/core/money';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useBakery } from '@/state/books';
import { FormTextField } from '@/ui';

export function FormMoneyField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>
): ReactElement {
  const { currency } = useBakery();
  return <FormTextField keypad="decimal" prefix={CURRENCY_SYMBOLS[currency]} {...props} />;
}
