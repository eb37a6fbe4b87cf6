// Steps through whole batches. A part batch is typed.
import { calculateBatchLimit } from '@loafbook/core/recipes/batchLimit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Stepper } from '@/ui';

interface BatchStepperProps {
  recipeId: string;
  value: number;
  onChange: (batches: number) => void;
}

export function BatchStepper({ recipeId, ...stepperProps }: BatchStepperProps): ReactElement {
  const { t } = useTranslation();
  const batchLimit = useBooks(calculateBatchLimit, recipeId);
  return (
    <Stepper {...stepperProps} label={t('recipes.batches')} max={batchLimit} decimalPlaces={3} />
  );
}
