// Suggests common supplies that the bakery lacks. Choosing one fills in its name and units.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import { normalizeName } from '@loafbook/core/search';
import { findItemByName } from '@loafbook/core/stock/itemNames';
import type { ItemCategory } from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18next } from '@/i18n';
import { useBooks } from '@/state/books';
import { Field, Segments } from '@/ui';

import type { ItemForm } from './itemForm';
import { STARTER_ITEMS, type StarterItem } from './starterItems';

function getStarterName({ key }: StarterItem): string {
  return i18next.t(`stock.starters.items.${key}.name`);
}

function selectMissingStarters(books: Books, category: ItemCategory): StarterItem[] {
  return STARTER_ITEMS[category].filter(
    (starter) => !findItemByName(books, getStarterName(starter))
  );
}

interface StarterFieldProps {
  form: ItemForm;
  category: ItemCategory;
}

export function StarterField({ form, category }: StarterFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<StarterItem['key'] | null>(null);
  const starters = useBooks(selectMissingStarters, category);
  if (starters.length === 0) return null;

  function applyStarter(key: StarterItem['key']): void {
    const starter = starters.find((candidate) => candidate.key === key);
    if (!starter) return;
    const options = { shouldDirty: true, shouldValidate: true };
    const name = getStarterName(starter);
    // A fuller name, such as "Golden Penny flour", is kept.
    const isNameTyped = normalizeName(form.getValues('name')).includes(normalizeName(name));
    if (!isNameTyped) form.setValue('name', name, options);
    form.setValue('recipeUnit', starter.recipeUnit, options);
    form.setValue('purchaseUnit', t(`stock.starters.items.${key}.unit`), options);
    form.setValue('factor', formatDecimal(starter.unitCount), options);
    setSelectedKey(key);
  }

  const label = t('stock.starters.label');
  return (
    <Field label={label} hint={t('stock.starters.hint')}>
      <Segments
        label={label}
        options={starters.map((starter) => ({
          value: starter.key,
          label: getStarterName(starter),
        }))}
        value={selectedKey}
        onChange={applyStarter}
      />
    </Field>
  );
}
