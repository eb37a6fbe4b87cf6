// A customer's balance and credit, with the statement, reminder, write-off and any refund due.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, usePermission } from '@/state/books';
import { Button, LeadCard, Notice, Row } from '@/ui';

import type { CustomerProps } from './createCustomerRoute';
import { ReminderButton } from './ReminderButton';
import { useCustomerText } from './useCustomerText';

export function CustomerSummary({ customer }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { describeCredit } = useCustomerText();
  const canSupervise = usePermission('supervise');
  const { id, balance, refundDue } = customer;
  return (
    <>
      <LeadCard
        color={balance > 0 ? 'yellow' : 'teal'}
        overline={t('customers.ledger.balance')}
        figure={formatMoney(balance)}
        caption={describeCredit(customer)}
      >
        <Row gap="xs" wrap>
          {balance > 0 && <ReminderButton customer={customer} />}
          <Button
            canGrow
            variant="secondary"
            size="small"
            label={t('customers.statement.action')}
            onPress={() => router.push(`/customers/${id}/statement`)}
          />
          {balance > 0 && canSupervise && (
            <Button
              canGrow
              variant="secondary"
              size="small"
              label={t('customers.writeOff.action')}
              onPress={() => router.push(`/customers/${id}/write-off`)}
            />
          )}
        </Row>
      </LeadCard>
      {refundDue > 0 && (
        <Notice
          status="reversed"
          title={t('customers.refundDue', { amount: formatMoney(refundDue) })}
          message={t('customers.payment.refund.reason')}
          action={{
            label: t('customers.payment.refund.title'),
            onPress: () => router.push(`/customers/${id}/refund`),
          }}
        />
      )}
    </>
  );
}
