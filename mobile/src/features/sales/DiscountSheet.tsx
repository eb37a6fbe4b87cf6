// Sets the cart's discount, as an amount or a percentage, with its reason.
import { zodResolver } from '@hookform/resolvers/zod';
import type { CartDiscount } from '@loafbook/core/sales/cart';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { useBakery, useFormatMoney } from '@/state/books';
import { updateCart, useCart, usePricedCart } from '@/state/cart';
import { Button, closeSheet, FormTextField, Segments, Sheet } from '@/ui';

import { createDiscountFormSchema, createDiscountFormValues, DISCOUNT_KINDS } from './discountForm';
import { EmptyCartSheet } from './EmptyCartSheet';

function saveDiscount(discount: CartDiscount | null): void {
  updateCart({ discount });
  closeSheet();
}

export function DiscountSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { maxDiscountPercent: percent } = useBakery();
  const { subtotal, unitCount } = usePricedCart();
  const discount = useCart((cart) => cart.discount);
  const form = useForm({
    resolver: zodResolver(createDiscountFormSchema(subtotal)),
    defaultValues: createDiscountFormValues(discount),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const applyDiscount = form.handleSubmit(saveDiscount);
  const hint = percent ? t('sales.discount.limit', { percent }) : t('sales.discount.zeroLimit');
  const valueProps = { form, name: 'value', nextName: 'reason', hint } as const;

  if (unitCount === 0) return <EmptyCartSheet title={t('sales.discount.title')} />;
  return (
    <Sheet
      title={t('sales.discount.title')}
      overline={t('sales.discount.before', { subtotal: formatMoney(subtotal) })}
      isDirty={form.formState.isDirty}
      footer={<Button label={t('sales.discount.apply')} onPress={applyDiscount} />}
    >
      <Segments
        label={t('sales.discount.kind')}
        options={DISCOUNT_KINDS.map((value) => ({ value, label: t(`sales.discount.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      {kind === 'amount' ? (
        <FormMoneyField {...valueProps} label={t('sales.discount.amountOff')} />
      ) : (
        <FormTextField
          {...valueProps}
          label={t('sales.discount.percentOff')}
          keypad="decimal"
          suffix="%"
        />
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('sales.discount.reason')}
        onSubmitEditing={() => applyDiscount()}
      />
      {discount && (
        <Button
          variant="danger"
          label={t('sales.discount.remove')}
          onPress={() => saveDiscount(null)}
        />
      )}
    </Sheet>
  );
}
