// A product's count field, beside the stock that the source has.
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ItemPicture } from '@/features/shared/ItemPicture';
import { FormTextField, ListRow, Row, StatusBadge } from '@/ui';

import { loadUnitsField, type LoadableProduct, type LoadForm } from './loadForm';

const PICTURE_SIZE = 40;
const FIELD_WIDTH = 96;

interface LoadProductRowProps extends LoadableProduct {
  form: LoadForm;
}

export function LoadProductRow({ form, item, availableQty }: LoadProductRowProps): ReactElement {
  const { t } = useTranslation();
  const name = `unitsByItemId.${item.id}` as const;
  const text = useWatch({ control: form.control, name });
  const units = loadUnitsField.safeParse(text).data ?? 0;
  const exceedsStock = units > Math.max(convertQuantityToUnits(availableQty), 0);
  return (
    <ListRow
      title={item.name}
      subtitle={t('vans.load.available', { quantity: formatExactQuantity(availableQty, item) })}
      leading={<ItemPicture item={item} size={PICTURE_SIZE} />}
      trailing={
        <FormTextField
          form={form}
          name={name}
          label={item.name}
          isLabelHidden
          keypad="integer"
          placeholder="0"
          textAlign="right"
          selectTextOnFocus
          width={FIELD_WIDTH}
        />
      }
    >
      {exceedsStock && (
        <Row>
          <StatusBadge status="error" label={t('vans.load.tooFew')} />
        </Row>
      )}
    </ListRow>
  );
}
