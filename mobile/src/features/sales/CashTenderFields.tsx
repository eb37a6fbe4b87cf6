// The cash that the buyer handed over, chosen from likely amounts or typed.
// With no cash due it is disabled, not removed, so that a centred dialog keeps its position.
import { formatAmount, type Money } from '@loafbook/core/money';
import { suggestTenders } from '@loafbook/core/sales/tenders';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { useBakery, useFormatMoney } from '@/state/books';
import { opacities } from '@/theme';
import { Column, SectionHeading, Segments } from '@/ui';

import type { PayForm } from './payForm';

const OTHER_OPTION = 'other';

interface CashTenderFieldsProps {
  form: PayForm;
  cashDue: Money;
}

export function CashTenderFields({ form, cashDue }: CashTenderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useBakery();
  const formatMoney = useFormatMoney();
  const isDisabled = cashDue <= 0;
  const fieldText = useWatch({ control: form.control, name: 'cashTendered' });
  const tenderText = isDisabled ? '' : fieldText;
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  useEffect(() => {
    // A blank field is valid for any amount, and validating renders the whole form.
    if (form.getValues('cashTendered') !== '') void form.trigger('cashTendered');
  }, [form, cashDue]);

  // Each option's value is the text that it puts in the field.
  const presetOptions = [
    { value: '', label: t('sales.pay.exact') },
    ...suggestTenders(cashDue, currency).map((amount) => ({
      value: formatAmount(amount),
      label: formatMoney(amount),
    })),
  ];
  const isPreset = presetOptions.some(({ value }) => value === tenderText);
  const isFieldVisible = !isDisabled && (isOtherChosen || !isPreset);

  function selectOption(value: string): void {
    setIsOtherChosen(value === OTHER_OPTION);
    form.setValue('cashTendered', value === OTHER_OPTION ? '' : value, { shouldValidate: true });
  }

  return (
    <Column aria-hidden={isDisabled} style={isDisabled && styles.disabled}>
      <SectionHeading>{t('sales.cashTendered')}</SectionHeading>
      <Segments
        label={t('sales.cashTendered')}
        options={[...presetOptions, { value: OTHER_OPTION, label: t('sales.pay.other') }]}
        value={isFieldVisible ? OTHER_OPTION : tenderText}
        onChange={selectOption}
      />
      {isFieldVisible && (
        <FormMoneyField
          form={form}
          name="cashTendered"
          label={t('sales.cashTendered')}
          isLabelHidden
          autoFocus={tenderText === ''}
          onFocus={() => setIsOtherChosen(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled, pointerEvents: 'none' },
});
