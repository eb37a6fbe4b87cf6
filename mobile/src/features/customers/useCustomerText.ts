import { calculateCreditLeft } from '@loafbook/core/customers/credit';
import type { Customer } from '@loafbook/core/customers/tables';
import { toMoney } from '@loafbook/core/money';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';

interface CustomerText {
  describeBalance: (customer: Customer) => string;
  describeCredit: (customer: Customer) => string;
}

export function useCustomerText(): CustomerText {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return {
    describeBalance: ({ balance }) =>
      balance > 0
        ? t('customers.owes', { amount: formatMoney(balance) })
        : t('customers.owesNothing'),
    describeCredit(customer) {
      const { balance, creditLimit } = customer;
      const creditLeft = calculateCreditLeft(customer);
      if (creditLimit === null || creditLeft === null) return t('customers.credit.unlimited');
      if (balance > creditLimit) {
        return t('customers.credit.over', { amount: formatMoney(toMoney(balance - creditLimit)) });
      }
      if (creditLimit === 0) return t('customers.credit.none');
      return t('customers.credit.left', { amount: formatMoney(creditLeft) });
    },
  };
}
