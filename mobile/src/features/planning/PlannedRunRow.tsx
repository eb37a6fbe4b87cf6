// A recipe's batches for the day, with the button that starts them.
import { requireRow, type Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import type { PlannedRun } from '@loafbook/core/planning/batches';
import { planRun } from '@loafbook/core/production/runPlan';
import { formatBatches } from '@loafbook/core/recipes/scaling';
import type { ExpectedOutput } from '@loafbook/core/recipes/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useStockOutlet } from '@/features/stock/useStockOutlet';
import { i18next } from '@/i18n';
import { useBooks } from '@/state/books';
import { Button, ListRow, showToast, Text } from '@/ui';

function describeOutputs(books: Books, outputs: ExpectedOutput[]): string {
  return outputs
    .map(({ itemId, expectedUnits: units }) =>
      i18next.t('planning.runs.output', { units, name: requireRow(books, 'item', itemId).name })
    )
    .join(', ');
}

export function PlannedRunRow({ run, day }: { run: PlannedRun; day: Day }): ReactElement {
  const { t } = useTranslation();
  const { recipe, batches } = run;
  const outlet = useStockOutlet();
  const { submitFormRecord } = useRecordSubmission('run.start');
  const outputsText = useBooks(describeOutputs, run.outputs);
  const { requirements } = useBooks(planRun, recipe.id, outlet.id, batches);
  const shortNames = requirements.filter((line) => line.shortfall > 0).map(({ item }) => item.name);
  const labels = { name: recipe.name, batches: formatBatches(batches, recipe.batchLabel) };

  async function startRun(): Promise<void> {
    const result = await submitFormRecord({
      recipeId: recipe.id,
      recipeVersionId: recipe.versionId,
      outletId: outlet.id,
      batches,
      plannedDay: day,
    });
    if (result.ok) showToast(t('planning.runs.started', labels));
    else showToast(result.message, { status: 'error' });
  }

  return (
    <ListRow
      title={t('planning.runs.name', labels)}
      subtitle={outputsText}
      trailing={
        <Button
          size="small"
          variant={shortNames.length > 0 ? 'secondary' : 'primary'}
          label={t('planning.runs.start')}
          aria-label={t('planning.runs.startRecipe', labels)}
          onPress={startRun}
        />
      }
    >
      {shortNames.length > 0 && (
        <Text variant="caption" color="red">
          {t('planning.runs.short', { names: shortNames.join(', ') })}
        </Text>
      )}
    </ListRow>
  );
}
