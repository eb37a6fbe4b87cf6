// One payment method: a button that gives it the remainder or the whole total, and its amount.
import { LIMITS } from '@loafbook/core/limits';
import { formatAmount, type Money } from '@loafbook/core/money';
import { sumPayments, type PaymentPart } from '@loafbook/core/sales/amounts';
import { assignRemainder } from '@loafbook/core/sales/split';
import type { PaymentMethod } from '@loafbook/core/sales/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { useFormatMoney } from '@/state/books';
import { spacing } from '@/theme';
import {
  Column,
  createThemedStyles,
  FlatPressable,
  FormTextField,
  Icon,
  type IconName,
  Row,
  Text,
  useTheme,
} from '@/ui';

import type { PayForm } from './payForm';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'inbox',
  transfer: 'smartphone',
  card: 'credit-card',
  credit: 'book',
};

/** The widest character of an amount field, at the default text size. */
const DIGIT_WIDTH = 14;
const MIN_BUTTON_WIDTH = 128;
const FIELD_PADDING = 2 * spacing.md + spacing.sm;

interface PaymentMethodRowProps {
  form: PayForm;
  method: PaymentMethod;
  payments: readonly PaymentPart[];
  total: Money;
  onSubmit?: () => void;
}

export function PaymentMethodRow({
  form,
  method,
  payments,
  total,
  onSubmit,
}: PaymentMethodRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const methodName = t(`sales.methods.${method}`);
  const textScale = useTheme().scale * useWindowDimensions().fontScale;
  const totalText = useFormatMoney()(total);
  // The field wraps beneath the button when the total does not fit beside it.
  const minFieldWidth = totalText.length * DIGIT_WIDTH * textScale + FIELD_PADDING;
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
    <Row wrap gap="xxs" align="flex-start" style={styles.row}>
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
      <View style={[styles.field, { flexBasis: minFieldWidth }]}>
        <FormMoneyField
          form={form}
          name={`amounts.${method}`}
          label={methodName}
          isLabelHidden
          placeholder="0"
          textAlign="right"
          selectTextOnFocus
          onSubmitEditing={onSubmit}
        />
      </View>
      {method === 'transfer' && sumPayments(payments, method) > 0 && (
        <View style={styles.reference}>
          <FormTextField
            form={form}
            name="transferReference"
            label={t('sales.pay.transferReference')}
            maxLength={LIMITS.nameLength}
            autoCorrect={false}
            onSubmitEditing={onSubmit}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes, scale }) => ({
  row: { paddingVertical: spacing.xxs },
  field: { flexGrow: 1, flexShrink: 1 },
  reference: { width: '100%' },
  button: {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * scale,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
