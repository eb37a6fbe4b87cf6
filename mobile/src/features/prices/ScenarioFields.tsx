// The inputs of What if: trial ingredient prices, the target margin and the rounding step.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';
import type { Item } from '@loafbook/core/stock/tables';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { Button, Column, FormTextField, Picker, Row, SectionHeading, Text } from '@/ui';

import { FormMoneyField } from '../shared/FormMoneyField';
import type { ScenarioForm } from './scenarioForm';

function selectIngredients(books: Books): Item[] {
  const itemIds = new Set(books.listRows('recipeLine').map((line) => line.itemId));
  const items = [...itemIds].flatMap((itemId) => books.getRow('item', itemId) ?? []);
  return sortBy(items, (item) => normalizeName(item.name));
}

export function ScenarioFields({ form }: { form: ScenarioForm }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const ingredients = useBooks(selectIngredients);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fields, append } = useFieldArray({ control: form.control, name: 'costs' });
  const options = ingredients
    .filter(({ id }) => !fields.some(({ itemId }) => itemId === id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {fields.map(({ id, itemId }, index) => {
        const item = ingredients.find((ingredient) => ingredient.id === itemId);
        if (!item) return null;
        const { name, purchaseUnit: unit, costPerPurchaseUnit: cost = null } = item;
        return (
          <FormMoneyField
            key={id}
            form={form}
            name={`costs.${index}.cost`}
            label={t('prices.trialCost', { name, unit })}
            hint={
              cost === null
                ? t('recipes.cost.noPrice')
                : t('prices.currentCost', { cost: formatMoney(cost) })
            }
          />
        );
      })}
      {options.length > 0 && (
        <Button
          variant="dashed"
          size="small"
          icon="plus"
          label={t('prices.addIngredient')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <Row align="flex-start">
        <Column flex={1}>
          <FormTextField
            form={form}
            name="targetPercent"
            label={t('prices.target')}
            keypad="decimal"
            suffix="%"
          />
        </Column>
        <Column flex={1}>
          <FormMoneyField form={form} name="step" label={t('prices.step')} />
        </Column>
      </Row>
      <Text variant="caption" color="secondary">
        {t('prices.targetHint')}
      </Text>
      <SectionHeading>{t('prices.products')}</SectionHeading>
      {isPickerOpen && (
        <Picker
          title={t('prices.addIngredient')}
          options={options}
          onChange={(itemId) => append({ itemId, cost: '' })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
