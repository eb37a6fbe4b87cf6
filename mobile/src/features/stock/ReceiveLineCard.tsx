// One line of the receive form: an item, its quantity and its cost.
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoneyField } from '@/features/shared/fieldSchemas';
import { FormMoneyField } from '@/features/shared/FormMoneyField';
import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { useFormatMoney } from '@/state/books';
import { Card, Column, IconButton, Row, Text, Toggle } from '@/ui';

import { describeConversion } from './describeConversion';
import { formatInlineName } from './formatInlineName';
import { calculateTotal, type ReceiptLine, type ReceiveForm } from './receiveForm';
import { ShortfallToggle } from './ShortfallToggle';

interface ReceiveLineCardProps {
  form: ReceiveForm;
  index: number;
  item: Item;
  parsedLine: ReceiptLine | undefined;
  onRemove: () => void;
}

export function ReceiveLineCard({
  form,
  index,
  item,
  parsedLine,
  onRemove,
}: ReceiveLineCardProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const conversion = describeConversion(item);
  const lineTotal =
    parsedLine &&
    t('stock.receive.lineTotal', {
      quantity: formatExactQuantity(parsedLine.qty, item),
      value: formatMoney(calculateTotal([parsedLine])),
    });
  const [unit, isLineTotal] = useWatch({
    control: form.control,
    name: [`lines.${index}.unit`, `lines.${index}.isLineTotal`],
  });

  function setIsLineTotal(value: boolean): void {
    form.setValue(`lines.${index}.isLineTotal`, value);
    // The typed amount would change its meaning, so it is reset.
    form.setValue(`lines.${index}.cost`, value ? '' : formatMoneyField(item.costPerPurchaseUnit));
  }

  return (
    <Card gap="sm" groupLabel={item.name}>
      <Row>
        <Column flex={1} gap="none">
          <Text variant="cardTitle">{item.name}</Text>
          {conversion ? (
            <Text variant="caption" color="secondary">
              {conversion}
            </Text>
          ) : null}
        </Column>
        <IconButton
          shape="circle"
          icon="trash-2"
          label={t('stock.receive.removeLine', { name: item.name })}
          onPress={onRemove}
        />
      </Row>
      <FormQuantityField
        form={form}
        name={`lines.${index}.quantity`}
        unitName={`lines.${index}.unit`}
        remainderName={`lines.${index}.remainder`}
        nextName={`lines.${index}.cost`}
        units={item}
        label={t('forms.quantityLabel')}
        aria-label={t('stock.fields.quantity', { name: formatInlineName(item.name) })}
      />
      {(unit !== 'purchase' || isLineTotal) && (
        <Toggle
          label={t('stock.receive.enterLineTotal')}
          value={isLineTotal}
          onChange={setIsLineTotal}
        />
      )}
      <FormMoneyField
        form={form}
        name={`lines.${index}.cost`}
        label={
          isLineTotal
            ? t('stock.receive.amountPaid')
            : t('stock.fields.cost', { unit: item.purchaseUnit })
        }
        hint={lineTotal}
        selectTextOnFocus
      />
      <ShortfallToggle form={form} index={index} item={item} />
    </Card>
  );
}
