// One payment method: a button that gives it the remainder or the whole total, and its amount.
import { formatAmount, type Money } from '@loafbook/core/money';
import { sumPayments } from '@loafbook/core/sales/amounts';
import { assignRemainder } from '@loafbook/core/sales/split';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { spacing } from '@/theme';
import { Column, createThemedStyles, FlatPressable, Icon, type IconName, Row, Text } from '@/ui';

import type { PayForm, TillMethod, TillPayment } from './payForm';

const METHOD_ICONS: Record<TillMethod, IconName> = {
  cash: 'inbox',
  transfer: 'smartphone',
  card: 'credit-card',
};

interface PaymentMethodRowProps {
  form: PayForm;
  method: TillMethod;
  payments: readonly TillPayment[];
  total: Money;
}

export function PaymentMethodRow({
  form,
  method,
  payments,
  total,
}: PaymentMethodRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const methodName = t(`sales.methods.${method}`);
  const assignedPayments = assignRemainder(total, payments, method);
  const assignedAmount = sumPayments(assignedPayments, method);

  function applyAssignedPayments(): void {
    for (const part of assignedPayments) {
      const text = part.amount === 0 ? '' : formatAmount(part.amount);
      form.setValue(`amounts.${part.method}`, text);
    }
    form.clearErrors('amounts');
  }

  return (
    <Row gap="xxs" align="flex-start" style={styles.row}>
      <FlatPressable onPress={applyAssignedPayments} style={styles.button}>
        <Icon name={METHOD_ICONS[method]} />
        <Column flex={1} gap="none">
          <Text variant="bodyBold">{methodName}</Text>
          {assignedAmount !== sumPayments(payments, method) && (
            <Text variant="captionBold" color="orange">
              {t(assignedAmount === total ? 'sales.pay.assignTotal' : 'sales.pay.assignRemainder')}
            </Text>
          )}
        </Column>
      </FlatPressable>
      <FormMoneyField
        form={form}
        name={`amounts.${method}`}
        label={methodName}
        isLabelHidden
        placeholder="0"
        textAlign="right"
        selectTextOnFocus
        flex={1}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  row: { paddingVertical: spacing.xs },
  button: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
