// The frame of a line or output in the editor: its item, its cost and a remove button.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Column, IconButton, Row, Text } from '@/ui';

import type { RecipeForm } from './recipeForm';

/** Identifies one element of the form's `lines` or `outputs`. */
export interface RowBinding {
  form: RecipeForm;
  index: number;
  onRemove: () => void;
}

interface EditorRowProps {
  name: string;
  costLabel: ReactNode;
  onRemove: () => void;
  children: ReactNode;
}

export function EditorRow({ name, costLabel, onRemove, children }: EditorRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={name} gap="xs" style={styles.row}>
      <Row>
        <Row flex={1} gap="xxs" justify="space-between" wrap>
          <Text variant="rowTitle">{name}</Text>
          {costLabel}
        </Row>
        <IconButton
          shape="circle"
          icon="trash-2"
          label={t('recipes.editor.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
