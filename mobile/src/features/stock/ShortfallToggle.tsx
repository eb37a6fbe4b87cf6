// Offers to settle an item's shortfall from a line of the receive form.
import { getUnsettledShortfall } from '@loafbook/core/stock/deposits';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Toggle } from '@/ui';

import type { ReceiveForm } from './receiveForm';
import { useStockOutlet } from './useStockOutlet';

interface ShortfallToggleProps {
  form: ReceiveForm;
  index: number;
  item: Item;
}

export function ShortfallToggle({ form, index, item }: ShortfallToggleProps): ReactElement | null {
  const { t } = useTranslation();
  const outlet = useStockOutlet();
  const shortfall = useBooks(getUnsettledShortfall, item.id, outlet.id);
  const { value, onChange } = useController({
    control: form.control,
    name: `lines.${index}.settlesShortfall`,
  }).field;
  if (shortfall <= 0) return null;
  return (
    <Toggle
      label={t('movements.receive.settleShortfall')}
      hint={t('movements.receive.settleShortfallHint', {
        quantity: formatExactQuantity(shortfall, item),
      })}
      value={value}
      onChange={onChange}
    />
  );
}
