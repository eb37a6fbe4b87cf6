// One item of a count, typed in purchase units and loose ones. It never shows the expected stock.
import { pluralizeNoun } from '@loafbook/core/quantity';
import { findRemainderUnit, getEntryUnit } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { BLANK_QUANTITY, type MixedQuantityValues } from '@/features/shared/mixedQuantity';
import { spacing } from '@/theme';
import { Column, Icon, Row, Text, TextField } from '@/ui';

import { parseEntry, type CountEntry } from './countEntries';

interface CountRowProps {
  item: Item;
  entry: CountEntry | undefined;
  /** Receives the row's first input. */
  inputRef: Ref<TextInput>;
  onChange: (values: MixedQuantityValues) => void;
  onNextKey: () => void;
}

export function CountRow({
  item,
  entry,
  inputRef,
  onChange,
  onNextKey,
}: CountRowProps): ReactElement {
  const { t } = useTranslation();
  const values = entry ?? BLANK_QUANTITY;
  const result = entry && parseEntry(item, entry);
  const unit = getEntryUnit(item, values.unit);
  const remainderUnit = findRemainderUnit(item, unit);

  function renderField(name: 'quantity' | 'remainder', label: string): ReactElement {
    return (
      <TextField
        ref={name === 'quantity' ? inputRef : undefined}
        flex={1}
        keypad="decimal"
        label={label}
        aria-label={t('movements.count.fieldLabel', { name: item.name, label })}
        value={values[name]}
        error={result?.error?.issues.find(({ path }) => path[0] === name)?.message}
        onChangeText={(text) => onChange({ ...values, [name]: text })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNextKey}
      />
    );
  }

  return (
    <Column gap="xxs" style={styles.row}>
      <Row justify="space-between">
        <Text variant="rowTitle">{item.name}</Text>
        {result?.success && <Icon name="check" size="small" color="teal" />}
      </Row>
      <Row gap="xs" align="flex-start">
        {renderField(
          'quantity',
          t('movements.count.quantityIn', { unit: pluralizeNoun(unit.name) })
        )}
        {remainderUnit &&
          renderField(
            'remainder',
            t('forms.remainderLabel', { unit: pluralizeNoun(remainderUnit.name) })
          )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
