// One recipe at a chosen scale: its cost, products, margins and ingredients.
import { formatBatches } from '@loafbook/core/recipes/scaling';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, usePermission } from '@/state/books';
import { Button, IconButton, LeadCard, ListCard, Notice, SectionHeading, Sheet } from '@/ui';

import { MarginAlertNotice } from '@/features/prices/MarginAlertNotice';
import { joinDetails } from '@/features/shared/names';
import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { AverageUnitCost } from './AverageUnitCost';
import { BatchStepper } from './BatchStepper';
import { CostBreakdown } from './CostBreakdown';
import { IngredientRow } from './IngredientRow';
import { MissingPriceNotice } from './MissingPriceNotice';
import { OutputRow } from './OutputRow';
import { RecipeActions } from './RecipeActions';
import { RecipeChanges } from './RecipeChanges';
import { selectBakersPercentages, selectRecipe, selectRecipeView } from './recipeView';
import { ScaleTarget } from './ScaleTarget';
import { UnitCostChart } from './UnitCostChart';
import { useCostFormat } from './useCostFormat';

export function RecipeSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatBatchCost } = useCostFormat();
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const canEdit = usePermission('editRecipes');
  const [batches, setBatches] = useState(1);
  const recipe = useBooks(selectRecipe, recipeId);
  const { lines, outputs, cost } = useBooks(selectRecipeView, recipeId, batches);
  const percentages = useBooks(selectBakersPercentages, recipeId);
  if (!recipe)
    return <UnavailableSheet title={t('recipes.title')} message={t('refusals.not_found.recipe')} />;

  const batchesLabel = formatBatches(batches, recipe.batchLabel);
  return (
    <Sheet
      title={recipe.name}
      overline={joinDetails(batchesLabel, t('recipes.productCount', { count: outputs.length }))}
      overlineColor="teal"
      actions={
        canEdit && (
          <IconButton
            icon="edit-2"
            label={t('recipes.edit')}
            onPress={() => router.navigate(`/recipes/${recipeId}/edit`)}
          />
        )
      }
      footer={
        <Button
          label={t('production.startRun')}
          isDisabled={batches === 0 || !recipe.active}
          onPress={() =>
            router.navigate({ pathname: '/bake/start', params: { recipeId, batches } })
          }
        />
      }
    >
      {!recipe.active && <Notice message={t('recipes.inactiveNotice')} />}
      <LeadCard
        color="yellow"
        overline={t(cost ? 'recipes.cost.batch' : 'recipes.batchSize')}
        figure={cost ? formatBatchCost(cost) : batchesLabel}
        trailing={<BatchStepper recipeId={recipeId} value={batches} onChange={setBatches} />}
      />
      <ScaleTarget recipeId={recipeId} batches={batches} onChange={setBatches} />
      {cost && <MarginAlertNotice recipeId={recipeId} />}
      {cost && <MissingPriceNotice cost={cost} />}
      <ListCard aria-label={t('recipes.products')}>
        {outputs.map((output) => (
          <OutputRow key={output.product.id} {...output} cost={cost} />
        ))}
      </ListCard>
      {cost && <AverageUnitCost cost={cost} />}
      <SectionHeading>{t('recipes.ingredients')}</SectionHeading>
      <ListCard aria-label={t('recipes.ingredients')}>
        {lines.map((line) => (
          <IngredientRow
            key={line.item.id}
            {...line}
            percentTenths={percentages.get(line.item.id)}
          />
        ))}
      </ListCard>
      {cost && (
        <Button
          variant="dashed"
          label={t('recipes.whatIf')}
          onPress={() => router.push('/recipes/what-if')}
        />
      )}
      {cost?.isComplete && cost.batchCost > 0 && (
        <CostBreakdown lines={lines} batchCost={cost.batchCost} />
      )}
      {cost && <UnitCostChart recipe={recipe} products={outputs.map(({ product }) => product)} />}
      <RecipeChanges recipeId={recipeId} />
      {/* The key gives each change of state a new record id. */}
      {canEdit && <RecipeActions key={String(recipe.active)} recipe={recipe} />}
    </Sheet>
  );
}
