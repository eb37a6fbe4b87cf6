// Starts a run, or records one that is already baked. Short stock blocks it unless a Manager overrides it.
import { requireRow } from '@loafbook/core/books/books';
import {
  findLatestRun,
  getMaxBatches,
  listArchivedItemNames,
  planRun,
} from '@loafbook/core/production/runPlan';
import { formatBatches } from '@loafbook/core/recipes/scaling';
import type { Recipe } from '@loafbook/core/recipes/tables';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useBooks } from '@/state/books';
import { closeSheet, showToast, ListCard, Notice, SectionHeading, Sheet, Text } from '@/ui';

import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { confirmCounts } from '../pack/confirmCounts';
import { CountFields } from '../pack/CountFields';
import { type Counts, toPackData, useCountsForm } from '../pack/countsForm';
import { BatchCard } from './BatchCard';
import { RecipeSelector } from './RecipeSelector';
import { RequirementRow } from './RequirementRow';
import { ShortageNotice } from './ShortageNotice';

interface StartRunFormProps {
  recipes: Recipe[];
  outletId: string;
  initialRecipeId: string;
  initialBatches?: number;
  isBaked: boolean;
}

function getDefaultBatches(recipeId: string): number {
  return findLatestRun(getBooks(), recipeId)?.batches ?? 1;
}

export function StartRunForm({
  recipes,
  outletId,
  initialRecipeId,
  initialBatches,
  isBaked,
}: StartRunFormProps): ReactElement {
  const { t } = useTranslation();
  const start = useRecordSubmission('run.start');
  const bake = useRecordSubmission('run.bake');
  const [recipeId, setRecipeId] = useState(initialRecipeId);
  const [batches, setBatches] = useState(() => initialBatches ?? getDefaultBatches(recipeId));
  const recipe = useBooks(requireRow<'recipe'>, 'recipe', recipeId);
  const { requirements, outputs } = useBooks(planRun, recipeId, outletId, batches);
  const maxBatches = useBooks(getMaxBatches, recipeId, outletId);
  const archivedNames = useBooks(listArchivedItemNames, recipeId);
  const hasArchivedItems = archivedNames.length > 0;
  const shortages = requirements.filter(({ shortfall }) => shortfall > 0);
  const isShort = shortages.length > 0 && !hasArchivedItems;
  const isTooSmall = outputs.some(({ expectedUnits }) => expectedUnits === 0);
  const productIds = outputs.map(({ itemId }) => itemId);
  const form = useCountsForm(productIds);
  const run = { recipeId, recipeVersionId: recipe.versionId, outletId, batches };
  const mode = isBaked ? 'baked' : 'start';

  function changeRecipe(nextRecipeId: string): void {
    if (nextRecipeId === recipeId) return;
    setRecipeId(nextRecipeId);
    setBatches(getDefaultBatches(nextRecipeId));
  }

  async function startRun(): Promise<void> {
    const result = await start.submitFormRecord(run);
    if (!result.ok) return;
    router.dismissTo({ pathname: '/bake', params: { stage: 'mixing', runId: result.id } });
  }

  async function saveBake(counts: Counts): Promise<void> {
    const expectedUnits = outputs.map((output) => output.expectedUnits);
    if (!(await confirmCounts(counts, expectedUnits))) return;
    const result = await bake.submitFormRecord({ ...run, ...toPackData(counts, outletId) });
    if (!result.ok) return;
    showToast(t('production.baked.saved'));
    closeSheet();
  }

  return (
    <Sheet
      isDirty={form.formState.isDirty}
      title={t(isBaked ? 'production.baked.title' : 'production.startRun')}
      footer={
        <SubmitFooter
          errorMessage={(isBaked ? bake : start).errorMessage}
          label={t(`production.${mode}.${isShort ? 'override' : 'confirm'}`)}
          variant={isShort ? 'danger' : 'primary'}
          isDisabled={isTooSmall || hasArchivedItems}
          onPress={isBaked ? form.handleSubmit(saveBake) : startRun}
        />
      }
    >
      <RecipeSelector recipes={recipes} value={recipeId} onChange={changeRecipe} />
      {hasArchivedItems && (
        <Notice
          status="warning"
          message={t('production.start.archivedItems', { names: archivedNames.join(', ') })}
        />
      )}
      <BatchCard
        recipe={recipe}
        outputs={outputs}
        batches={batches}
        isCounting={isBaked}
        onChange={setBatches}
      />
      {isBaked && (
        <CountFields key={recipeId} form={form} itemIds={productIds} outletId={outletId} />
      )}
      {isTooSmall && <Notice status="warning" message={t('production.start.tooSmall')} />}
      {isShort && <ShortageNotice shortages={shortages} />}
      <WorkingOutletField />
      <SectionHeading>{t('production.start.requirements')}</SectionHeading>
      <ListCard aria-label={t('production.start.requirements')}>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.item.id} {...requirement} />
        ))}
      </ListCard>
      {maxBatches > 0 && (
        <Text color="secondary">
          {t('production.start.maxBatches', {
            batches: formatBatches(maxBatches, recipe.batchLabel),
          })}
        </Text>
      )}
    </Sheet>
  );
}
