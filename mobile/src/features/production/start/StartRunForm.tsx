// Starts a run. Short stock blocks it unless a Manager gives a reason.
import { zodResolver } from '@hookform/resolvers/zod';
import { requireRow } from '@loafbook/core/books/books';
import { LIMITS } from '@loafbook/core/limits';
import { findLatestRun, planRun } from '@loafbook/core/production/runPlan';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getBooks, useBooks, usePermission } from '@/state/books';
import { Button, FormTextField, ListCard, Notice, SectionLabel, Sheet } from '@/ui';

import { createTextField } from '@/features/shared/fieldSchemas';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { BatchCard } from './BatchCard';
import { RecipeSelector } from './RecipeSelector';
import { RequirementRow } from './RequirementRow';
import { ShortageNotice } from './ShortageNotice';

const overrideSchema = z.object({ reason: createTextField(LIMITS.noteLength) });

interface StartRunFormProps {
  recipes: Recipe[];
  outletId: string;
  initialRecipeId: string;
  initialBatches?: number;
}

function getDefaultBatches(recipeId: string): number {
  return findLatestRun(getBooks(), recipeId)?.batches ?? 1;
}

export function StartRunForm({
  recipes,
  outletId,
  initialRecipeId,
  initialBatches,
}: StartRunFormProps): ReactElement {
  const { t } = useTranslation();
  const canOverride = usePermission('supervise');
  const { submit, errorMessage } = useRecordSubmission('run.start');
  const overrideForm = useForm({
    resolver: zodResolver(overrideSchema),
    defaultValues: { reason: '' },
  });
  const [recipeId, setRecipeId] = useState(initialRecipeId);
  const [batches, setBatches] = useState(() => initialBatches ?? getDefaultBatches(recipeId));
  const recipe = useBooks(requireRow<'recipe'>, 'recipe', recipeId);
  const { requirements, outputs } = useBooks(planRun, recipeId, outletId, batches);
  const shortages = requirements.filter(({ shortfall }) => shortfall > 0);
  const isShort = shortages.length > 0;
  const isTooSmall = outputs.some(({ expectedUnits }) => expectedUnits === 0);
  const isOverriding = isShort && canOverride;

  function changeRecipe(nextRecipeId: string): void {
    if (nextRecipeId === recipeId) return;
    setRecipeId(nextRecipeId);
    setBatches(getDefaultBatches(nextRecipeId));
  }

  async function startRun(override?: string): Promise<void> {
    const run = { recipeId, recipeVersionId: recipe.versionId, outletId, batches };
    const result = await submit(run, { override });
    if (!result.ok) return;
    router.dismissTo({ pathname: '/bake', params: { stage: 'mixing', runId: result.id } });
  }

  return (
    <Sheet
      title={t('production.startRun')}
      isDirty={overrideForm.formState.isDirty}
      footer={
        <>
          {errorMessage && <Notice status="error" message={errorMessage} />}
          {isOverriding ? (
            <Button
              label={t('production.start.override')}
              variant="danger"
              isDisabled={isTooSmall}
              onPress={overrideForm.handleSubmit(({ reason }) => startRun(reason))}
            />
          ) : (
            <Button
              label={t('production.start.confirm')}
              isDisabled={isShort || isTooSmall}
              onPress={() => startRun()}
            />
          )}
        </>
      }
    >
      <RecipeSelector recipes={recipes} value={recipeId} onChange={changeRecipe} />
      <BatchCard recipe={recipe} outputs={outputs} batches={batches} onChange={setBatches} />
      {isTooSmall && <Notice status="warning" message={t('production.start.tooSmall')} />}
      {isShort && <ShortageNotice shortages={shortages} canOverride={canOverride} />}
      {isOverriding && (
        <FormTextField
          form={overrideForm}
          name="reason"
          label={t('production.start.reason')}
          hint={t('production.start.reasonHint')}
        />
      )}
      <WorkingOutletField />
      <SectionLabel>{t('production.start.requirements')}</SectionLabel>
      <ListCard aria-label={t('production.start.requirements')}>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.item.id} {...requirement} />
        ))}
      </ListCard>
    </Sheet>
  );
}
