// Starts a run. Short stock blocks it unless a Manager overrides it.
import { requireRow } from '@loafbook/core/books/books';
import { findLatestRun, planRun } from '@loafbook/core/production/runPlan';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useBooks } from '@/state/books';
import { Button, ListCard, Notice, SectionLabel, Sheet } from '@/ui';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { BatchCard } from './BatchCard';
import { RecipeSelector } from './RecipeSelector';
import { RequirementRow } from './RequirementRow';
import { ShortageNotice } from './ShortageNotice';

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
  const { submit, errorMessage } = useRecordSubmission('run.start');
  const [recipeId, setRecipeId] = useState(initialRecipeId);
  const [batches, setBatches] = useState(() => initialBatches ?? getDefaultBatches(recipeId));
  const recipe = useBooks(requireRow<'recipe'>, 'recipe', recipeId);
  const { requirements, outputs } = useBooks(planRun, recipeId, outletId, batches);
  const shortages = requirements.filter(({ shortfall }) => shortfall > 0);
  const isShort = shortages.length > 0;
  const isTooSmall = outputs.some(({ expectedUnits }) => expectedUnits === 0);

  function changeRecipe(nextRecipeId: string): void {
    if (nextRecipeId === recipeId) return;
    setRecipeId(nextRecipeId);
    setBatches(getDefaultBatches(nextRecipeId));
  }

  async function startRun(): Promise<void> {
    const run = { recipeId, recipeVersionId: recipe.versionId, outletId, batches };
    const result = await submit(run);
    if (!result.ok) return;
    router.dismissTo({ pathname: '/bake', params: { stage: 'mixing', runId: result.id } });
  }

  return (
    <Sheet
      title={t('production.startRun')}
      footer={
        <>
          {errorMessage && <Notice status="error" message={errorMessage} />}
          <Button
            label={t(isShort ? 'production.start.override' : 'production.start.confirm')}
            variant={isShort ? 'danger' : 'primary'}
            isDisabled={isTooSmall}
            onPress={startRun}
          />
        </>
      }
    >
      <RecipeSelector recipes={recipes} value={recipeId} onChange={changeRecipe} />
      <BatchCard recipe={recipe} outputs={outputs} batches={batches} onChange={setBatches} />
      {isTooSmall && <Notice status="warning" message={t('production.start.tooSmall')} />}
      {isShort && <ShortageNotice shortages={shortages} />}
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
