// Chooses how money changes hands.
import { MONEY_METHODS, type MoneyMethod } from '@loafbook/core/sales/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '@/ui';

interface PaymentMethodFieldProps {
  value: MoneyMethod;
  onChange: (method: MoneyMethod) => void;
}

export function PaymentMethodField(props: PaymentMethodFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('customers.payment.method');
  const options = MONEY_METHODS.map((value) => ({ value, label: t(`sales.methods.${value}`) }));
  return (
    <Field label={label}>
      <Segments label={label} options={options} {...props} />
    </Field>
  );
}
