// The size of the run being started, and the units that it should make.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import { formatBatches } from '@loafbook/core/recipes/scaling';
import type { ExpectedOutput, Recipe } from '@loafbook/core/recipes/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Column, Figure, LeadCard, Row, Text } from '@/ui';

import { BatchStepper } from '@/features/recipes/BatchStepper';
import { getRowName } from '@/features/shared/names';

interface BatchCardProps {
  recipe: Recipe;
  outputs: ExpectedOutput[];
  batches: number;
  /** Hides the expected units, because counts are blind. */
  isCounting: boolean;
  onChange: (batches: number) => void;
}

function describeOutputs(books: Books, outputs: ExpectedOutput[]): string {
  return outputs
    .map(
      ({ itemId, expectedUnits }) =>
        `${formatDecimal(expectedUnits)} × ${getRowName(books, 'item', itemId)}`
    )
    .join(', ');
}

export function BatchCard({
  recipe,
  outputs,
  batches,
  isCounting,
  onChange,
}: BatchCardProps): ReactElement {
  const { t } = useTranslation();
  const products = useBooks(describeOutputs, outputs);
  return (
    <LeadCard color="teal" title={recipe.name}>
      <Row>
        <Column flex={1} gap="none">
          <Figure size="medium">{formatBatches(batches, recipe.batchLabel)}</Figure>
          <Text variant="caption">{t('production.start.partBatchHint')}</Text>
        </Column>
        <BatchStepper key={recipe.id} recipeId={recipe.id} value={batches} onChange={onChange} />
      </Row>
      {!isCounting && (
        <Text variant="bodyBold">{t('production.start.expected', { products })}</Text>
      )}
    </LeadCard>
  );
}
