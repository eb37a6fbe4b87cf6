// The form that writes a recipe, with its costs and margins updating on every keystroke.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBooks, usePermission } from '@/state/books';
import {
  Button,
  closeSheet,
  Column,
  Figure,
  FormTextField,
  Notice,
  Row,
  Sheet,
  showToast,
  Text,
} from '@/ui';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { AverageUnitCost } from '../AverageUnitCost';
import { MissingPriceNotice } from '../MissingPriceNotice';
import { useCostFormat } from '../useCostFormat';
import { LinesSection } from './LinesSection';
import { OutputsSection } from './OutputsSection';
import {
  type ParsedRecipe,
  recipeFormSchema,
  type RecipeValues,
  selectDraftCost,
} from './recipeForm';

interface RecipeEditorProps {
  title: string;
  recipeId: string;
  initialValues: RecipeValues;
}

export function RecipeEditor({ title, recipeId, initialValues }: RecipeEditorProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('editRecipes');
  const { formatBatchCost } = useCostFormat();
  const { submitFormRecord, errorMessage } = useRecordSubmission('recipe.save');
  const form = useForm({ resolver: zodResolver(recipeFormSchema), defaultValues: initialValues });
  const [lines, outputs] = useWatch({ control: form.control, name: ['lines', 'outputs'] });
  const cost = useBooks(selectDraftCost, lines, outputs);
  const { errors, isDirty, isSubmitting } = form.formState;
  // An empty list has no field to focus, so its error goes where it cannot be scrolled away.
  const emptyListError = [errors.lines, errors.outputs]
    .map((error) => (error?.root ?? error)?.message)
    .find(Boolean);
  const footerError = emptyListError ?? errorMessage;

  async function saveRecipe(recipe: ParsedRecipe): Promise<void> {
    const result = await submitFormRecord({ recipeId, ...recipe });
    if (!result.ok) return;
    showToast(t('recipes.editor.saved', { name: recipe.name }));
    closeSheet();
  }

  if (!canEdit)
    return <UnavailableSheet title={title} message={t('refusals.forbidden.editRecipes')} />;
  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      footer={
        <>
          {footerError && <Notice status="error" message={footerError} />}
          <Row>
            {cost && (
              <Column role="group" aria-label={t('recipes.cost.batch')} flex={1} gap="none">
                <Text variant="overline" color="tertiary">
                  {t('recipes.cost.batch')}
                </Text>
                <Figure size="medium">{formatBatchCost(cost)}</Figure>
              </Column>
            )}
            <Button
              flex={1}
              label={t('recipes.editor.save')}
              isLoading={isSubmitting}
              onPress={form.handleSubmit(saveRecipe)}
            />
          </Row>
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="batchLabel"
        label={t('recipes.editor.name')}
        placeholder={t('recipes.editor.namePlaceholder')}
      />
      <FormTextField
        form={form}
        name="batchLabel"
        label={t('recipes.editor.batchLabel')}
        hint={t('recipes.editor.batchLabelHint')}
        autoCapitalize="none"
      />
      <LinesSection form={form} />
      {cost && <MissingPriceNotice cost={cost} />}
      <OutputsSection form={form} cost={cost} />
      {cost && <AverageUnitCost cost={cost} />}
    </Sheet>
  );
}
