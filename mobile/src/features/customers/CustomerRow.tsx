// One customer in the list: what they owe, for how long, and their credit left.
import { getOldestDebtAge, type AgeBand } from '@loafbook/core/customers/debtAges';
import type { Customer } from '@loafbook/core/customers/tables';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, useToday } from '@/state/books';
import { Button, Figure, ListRow, Row, StatusBadge, type Status, useTheme } from '@/ui';

import { useCustomerText } from './useCustomerText';

const BAND_STATUSES: Record<AgeBand, Status> = {
  current: 'neutral',
  late: 'warning',
  overdue: 'error',
};

interface CustomerRowProps {
  customer: Customer;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  onPress,
}: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { describeCredit } = useCustomerText();
  const age = getOldestDebtAge(customer, useToday());
  const { name, balance, refundDue } = customer;
  // With large touch, the balance and the button together would leave no room for the name.
  const isBalanceBelow = useTheme().scale > 1 && balance > 0;
  return (
    <ListRow
      title={name}
      subtitle={describeCredit(customer)}
      value={isBalanceBelow ? undefined : formatMoney(balance)}
      valueColor={balance > 0 ? 'primary' : 'tertiary'}
      onPress={() => onPress(customer.id)}
      trailing={
        balance > 0 && (
          <Button
            variant="secondary"
            size="small"
            label={t('customers.list.pay')}
            aria-label={t('customers.list.payLabel', { name })}
            onPress={() => router.push(`/customers/${customer.id}/pay`)}
          />
        )
      }
    >
      {isBalanceBelow && <Figure>{formatMoney(balance)}</Figure>}
      {(age !== null || refundDue > 0) && (
        <Row gap="xxs" wrap>
          {age && (
            <StatusBadge
              status={BAND_STATUSES[age.band]}
              icon="clock"
              label={t('customers.list.debtAge', { count: age.dayCount })}
            />
          )}
          {refundDue > 0 && (
            <StatusBadge
              status="reversed"
              label={t('customers.refundDue', { amount: formatMoney(refundDue) })}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
});
